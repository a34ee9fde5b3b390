from io import BytesIO
from uuid import UUID

from PIL import Image

from twinleaf.photos.storage import get_blob_name


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    """Return a gradient from black at the top to white at the bottom."""
    output = BytesIO()
    Image.linear_gradient("L").resize(size).convert(mode).save(output, image_format, **save_options)
    return output.getvalue()


JPEG = encode_image()


async def post_photo(user, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await user.send_request("POST", "/media", files=files)


async def get_photo(user, key, size="full"):
    return await user.send_request("GET", f"/media/{key}", params={"size": size})


def get_photo_path(settings, key, size="full"):
    return settings.MEDIA_DIRECTORY / get_blob_name(UUID(key), size)


def list_photo_files(settings, key):
    return list(get_photo_path(settings, key).parent.glob(f"{key}*"))
