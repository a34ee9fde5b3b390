"""Turns an uploaded file into upright JPEGs without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from twinleaf.errors import ApiError
from twinleaf.media.schemas import PhotoSize

register_heif_opener()

MAX_PIXEL_COUNT = 64_000_000
FULL_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85
# The JPEG decoder also opens multi-picture (MPO) files.
ACCEPTED_FORMATS = ["JPEG", "HEIF"]


def convert_photo(source: BinaryIO) -> dict[PhotoSize, bytes]:
    try:
        image = decode_photo(source)
    except Image.DecompressionBombError as error:
        message = f"file exceeds the limit of {MAX_PIXEL_COUNT} pixels"
        raise ApiError(413, "photo_too_large", message) from error
    # pillow-heif reports corrupt input with each of these types.
    except (OSError, ValueError, EOFError, SyntaxError, RuntimeError) as error:
        message = "file is not a complete JPEG or HEIC image"
        raise ApiError(415, "unsupported_photo", message) from error
    full_jpeg = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return {"full": full_jpeg, "thumbnail": encode_jpeg(image)}


def decode_photo(source: BinaryIO) -> Image.Image:
    with Image.open(source, formats=ACCEPTED_FORMATS) as original:
        if original.width * original.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # reducing_gap=1 lets the JPEG decoder downscale, which bounds time and memory.
        original.thumbnail((FULL_EDGE_PIXELS, FULL_EDGE_PIXELS), reducing_gap=1)
        image = ImageOps.exif_transpose(original).convert("RGB")
        # An RGB colour profile is the only metadata that is kept.
        icc_profile = original.info.get("icc_profile") if original.mode == "RGB" else None
    image.info = {"icc_profile": icc_profile}
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()
