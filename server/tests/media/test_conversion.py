import struct
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.support.assertions import assert_error
from tests.support.photos import JPEG, encode_image, get_photo, post_photo
from twinleaf.core.errors import ApiError
from twinleaf.core.middleware import MAX_PHOTO_BYTES
from twinleaf.photos.images import convert_photo

HEIC = encode_image(image_format="HEIF")


async def upload_and_download(user, content, size="full"):
    response = await get_photo(user, await user.upload_photo(content), size)
    return Image.open(BytesIO(response.content))


def set_declared_size(jpeg, width, height):
    """Rewrite the dimensions in the frame header, without encoding that many pixels."""
    offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:offset] + struct.pack(">HH", height, width) + jpeg[offset + 4 :]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(JPEG, id="jpeg"),
        pytest.param(HEIC, id="heic"),
        pytest.param(encode_image(progressive=True), id="progressive"),
        pytest.param(encode_image(mode="L"), id="greyscale"),
        pytest.param(encode_image(mode="CMYK"), id="cmyk"),
        pytest.param(
            encode_image(
                image_format="MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]
            ),
            id="multi-picture",
        ),
    ],
)
async def test_supported_photo_is_stored_as_an_rgb_jpeg(ann, content):
    image = await upload_and_download(ann, content)

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (64, 48))


@pytest.mark.parametrize(
    ("original_size", "size", "expected_size"),
    [
        ((4096, 3072), "full", (2048, 1536)),
        ((3072, 4096), "full", (1536, 2048)),
        ((20000, 1), "full", (2048, 1)),
        ((4096, 3072), "medium", (1080, 810)),
        ((4096, 3072), "thumbnail", (480, 360)),
    ],
)
async def test_large_photo_is_scaled_down(ann, original_size, size, expected_size):
    image = await upload_and_download(ann, encode_image(original_size), size)

    assert image.size == expected_size


async def test_orientation_6_is_rotated_clockwise(ann):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = (await upload_and_download(ann, encode_image(exif=exif))).convert("L")

    assert image.size == (48, 64)
    assert image.getpixel((0, 32)) > image.getpixel((47, 32))


@pytest.mark.parametrize("size", ["full", "medium", "thumbnail"])
async def test_metadata_is_removed(ann, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 42.0, 20.0)}
    content = encode_image(exif=exif, xmp=b"<x>Lisbon</x>", comment="Lisbon")

    image = await upload_and_download(ann, content, size)

    assert image.info.keys().isdisjoint({"exif", "xmp", "comment"})


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_image((640, 480))[:-2000], id="truncated-jpeg"),
        pytest.param(HEIC[:-20], id="truncated-heic"),
        pytest.param(encode_image(image_format="PNG"), id="png"),
        pytest.param(b"Dear diary", id="text"),
        pytest.param(b"", id="empty"),
    ],
)
async def test_unsupported_file_is_refused(ann, content):
    assert_error(await post_photo(ann, content), 415, "unsupported_photo")


async def test_photo_of_exactly_15_mb_is_accepted(ann):
    assert (await post_photo(ann, JPEG.ljust(MAX_PHOTO_BYTES))).status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
async def test_photo_over_15_mb_is_refused(ann, excess_byte_count):
    response = await post_photo(ann, JPEG.ljust(MAX_PHOTO_BYTES + excess_byte_count))

    assert_error(response, 413, "photo_too_large")


@pytest.mark.parametrize("size", [(4097, 3072), (65000, 65000)])
async def test_photo_over_12_megapixels_is_refused_from_its_header(ann, size):
    assert_error(await post_photo(ann, set_declared_size(JPEG, *size)), 413, "photo_too_large")


async def test_progressive_jpeg_over_10_megapixels_is_refused_from_its_header(ann):
    content = encode_image((4000, 2501), mode="L", progressive=True)

    assert_error(await post_photo(ann, content), 413, "photo_too_large")


@given(st.integers(0, len(JPEG) - 10))
def test_jpeg_truncated_at_any_length_is_refused(length):
    with pytest.raises(ApiError, match="not a complete JPEG"):
        convert_photo(JPEG[:length])
