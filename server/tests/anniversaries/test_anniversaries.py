import pytest

from tests.support.assertions import assert_error

FIELDS = {"title": "First date", "date": "2024-02-29", "recursYearly": True}
INVALID_FIELDS = [
    {"title": "  "},
    {"title": "a" * 61},
    {"title": None},
    {"date": "2027-02-29"},
    {"date": "1899-12-31"},
    {"date": "2200-01-01"},
    {"date": None},
    {"recursYearly": None},
]


async def list_anniversaries(viewer):
    anniversaries = (await viewer.get_sync_page())["anniversaries"]
    return [{name: anniversary[name] for name in FIELDS} for anniversary in anniversaries]


@pytest.fixture
async def anniversary_id(ann):
    return await ann.create_record("anniversaries", **FIELDS)


@pytest.mark.parametrize(
    "fields", [{}, {"title": "😀" * 60}, {"date": "2030-06-01", "recursYearly": False}]
)
async def test_anniversary_reaches_the_partner_as_entered(ann, ben, fields):
    await ann.create_record("anniversaries", **FIELDS | fields)

    assert await list_anniversaries(ben) == [FIELDS | fields]


@pytest.mark.parametrize("fields", INVALID_FIELDS)
async def test_invalid_anniversary_is_refused(ann, fields):
    assert_error(await ann.post_record("anniversaries", **FIELDS | fields), 422, "invalid_request")


@pytest.mark.parametrize("fields", INVALID_FIELDS)
async def test_invalid_edit_is_refused(ann, anniversary_id, fields):
    response = await ann.patch_record("anniversaries", anniversary_id, **fields)

    assert_error(response, 422, "invalid_request")


async def test_partners_edits_of_different_fields_are_both_kept(ann, ben, anniversary_id):
    await ann.patch_record("anniversaries", anniversary_id, title="First kiss")
    await ben.patch_record("anniversaries", anniversary_id, date="2024-03-01")

    assert await list_anniversaries(ann) == [FIELDS | {"title": "First kiss", "date": "2024-03-01"}]


async def test_partner_can_delete_an_anniversary(ann, ben, anniversary_id):
    await ben.delete_record("anniversaries", anniversary_id)

    assert await list_anniversaries(ann) == []
