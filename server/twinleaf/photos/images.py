"""Turns an uploaded file into upright JPEGs without metadata."""

from dataclasses import dataclass
from io import BytesIO

import blurhash
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from twinleaf.core.errors import ApiError
from twinleaf.photos.schemas import PhotoSize

register_heif_opener()

# A phone camera's 12 megapixels.
MAX_PIXEL_COUNT = 4096 * 3072
# A progressive JPEG takes the most memory to decode: about 10 bytes per pixel.
MAX_PROGRESSIVE_PIXEL_COUNT = 10_000_000
FULL_EDGE_PIXELS = 2048
MEDIUM_EDGE_PIXELS = 1080
THUMBNAIL_EDGE_PIXELS = 480
BLURHASH_EDGE_PIXELS = 16
JPEG_QUALITY = 85
# The JPEG decoder also opens multi-picture (MPO) files.
ACCEPTED_FORMATS = ["JPEG", "HEIF"]


@dataclass(frozen=True)
class ConvertedPhoto:
    jpegs: dict[PhotoSize, bytes]
    width: int
    height: int
    blurhash: str


def convert_photo(content: bytes, max_pixel_count: int = MAX_PIXEL_COUNT) -> ConvertedPhoto:
    try:
        image = decode_photo(content, max_pixel_count)
    except Image.DecompressionBombError as error:
        message = (
            f"file exceeds the limit of {max_pixel_count} pixels, "
            f"or {MAX_PROGRESSIVE_PIXEL_COUNT} for a progressive JPEG"
        )
        raise ApiError(413, "photo_too_large", message) from error
    # pillow-heif reports corrupt input with each of these types.
    except (OSError, ValueError, EOFError, SyntaxError, RuntimeError) as error:
        message = "file is not a complete JPEG or HEIC image"
        raise ApiError(415, "unsupported_photo", message) from error
    medium = image.resize(calculate_scaled_size(image, MEDIUM_EDGE_PIXELS))
    thumbnail = medium.resize(calculate_scaled_size(image, THUMBNAIL_EDGE_PIXELS))
    jpegs: dict[PhotoSize, bytes] = {
        "full": encode_jpeg(image),
        "medium": encode_jpeg(medium),
        "thumbnail": encode_jpeg(thumbnail),
    }
    return ConvertedPhoto(jpegs, image.width, image.height, encode_blurhash(thumbnail))


def calculate_scaled_size(image: Image.Image, max_edge_pixels: int) -> tuple[int, int]:
    """Never scale up. Unlike `Image.thumbnail`, keep the short edge at 1 pixel or more."""
    scale = min(1, max_edge_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def decode_photo(content: bytes, max_pixel_count: int) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as original:
        if original.info.get("progressive"):
            max_pixel_count = min(max_pixel_count, MAX_PROGRESSIVE_PIXEL_COUNT)
        if original.width * original.height > max_pixel_count:
            raise Image.DecompressionBombError
        full_size = calculate_scaled_size(original, FULL_EDGE_PIXELS)
        # draft lets the JPEG decoder downscale, which bounds time and memory.
        original.draft(None, full_size)
        image = original.resize(full_size, reducing_gap=1)
        # An RGB colour profile is the only metadata that is kept.
        icc_profile = original.info.get("icc_profile") if original.mode == "RGB" else None
        # Unlike the end of the block, this frees the decoded pixels.
        original.close()
    ImageOps.exif_transpose(image, in_place=True)
    image = image.convert("RGB")
    image.info = {"icc_profile": icc_profile}
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()


def encode_blurhash(image: Image.Image) -> str:
    sample = image.resize((BLURHASH_EDGE_PIXELS, BLURHASH_EDGE_PIXELS))
    pixels = [[sample.getpixel((x, y)) for x in range(sample.width)] for y in range(sample.height)]
    components_x, components_y = (4, 3) if image.width >= image.height else (3, 4)
    return str(blurhash.encode(pixels, components_x, components_y))
