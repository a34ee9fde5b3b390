from io import BytesIO
from zipfile import ZipFile

from tests.support.memories import create_memory
from tests.support.photos import JPEG, get_photo_path

# More than the socket buffers of a loopback connection hold.
LARGE_PHOTO_BYTES = 32 * 1024 * 1024


async def create_large_memory(user, settings):
    """An archive stalls within this memory's photo for as long as the client does not read."""
    key = await user.upload_photo(JPEG)
    get_photo_path(settings, key).write_bytes(bytes(LARGE_PHOTO_BYTES))
    return await create_memory(user, photoKeys=[key])


async def download_archive(user):
    response = await user.send_request("GET", "/export/archive")
    return ZipFile(BytesIO(response.raise_for_status().content))


def open_archive(user):
    """Return a context manager for the response, whose body has not been read."""
    headers = {"Authorization": f"Bearer {user.token}"}
    return user.client.stream("GET", "/export/archive", headers=headers)
