"""Helps a test search every readable response for a marker."""

from io import BytesIO
from zipfile import ZipFile

from dev.populated_couple import build_small_jpeg
from tests.isolation.routes import OPENAPI

MARKER = "marker-7f3a9c"
GET_ROUTES = [route for route, operations in OPENAPI["paths"].items() if "get" in operations]


def get_response_text(response):
    """Return the headers and the body, with an archive's files decompressed."""
    parts = [str(response.headers), response.text]
    if response.headers["Content-Type"] == "application/zip":
        with ZipFile(BytesIO(response.content)) as archive:
            parts += [archive.read(name).decode(errors="replace") for name in archive.namelist()]
    return "\n".join(parts)


async def create_path_parameters(user):
    """Return a valid value for each path parameter of the GET routes."""
    photo_key = await user.upload_photo(build_small_jpeg())
    memory_id = await user.create_record(
        "memories", title="Ferry", happenedOn="2027-01-08", photoKeys=[photo_key]
    )
    return {"coupleId": user.couple_id, "id": memory_id, "key": photo_key}
