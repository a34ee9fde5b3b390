"""Ownership and field rules of gratitude, reflections, the Plans tab and the playlist."""

import pytest
from pydantic.alias_generators import to_camel

from tests.support.assertions import assert_error
from tests.support.sync import list_record_tombstones

FUND_ID = "7d0c9c1e-52f4-4a7b-9d55-0f6a3c1b2e84"
FIELDS_BY_COLLECTION = {
    "contributions": {"fundId": FUND_ID, "amount": "300", "note": "Bonus"},
    "gratitudes": {"text": "Thanks"},
    "plans": {"title": "Ramen", "note": "From scratch", "targetDate": "2027-03-01"},
    "reflections": {"promptText": "Why?", "text": "Because", "shared": True},
    "songs": {"title": "Arabesque", "artist": "Debussy", "link": "example.com", "note": "Ours"},
    "vision-cards": {"caption": "A porch"},
    "wish-items": {"title": "Camera", "price": "120", "currency": "EUR", "linkText": "the shop"},
}
AUTHOR_ONLY_EDITS = {
    "contributions": {"amount": "950"},
    "gratitudes": {"text": "Edited"},
    "reflections": {"text": "Edited"},
    "wish-items": {"got": True},
}
SHARED_EDITS = {
    "plans": {"status": "planned"},
    "songs": {"artist": "Edited"},
    "vision-cards": {"caption": "Edited"},
}


@pytest.fixture(autouse=True)
async def fund(ann):
    await ann.create_record("funds", id=FUND_ID, goalName="Japan", goalAmount="900", currency="EUR")


async def create_record(author, collection):
    return await author.create_record(collection, **FIELDS_BY_COLLECTION[collection])


async def list_records(user, collection):
    return (await user.get_sync_page())[to_camel(collection.replace("-", "_"))]


@pytest.mark.parametrize(("collection", "edit"), (AUTHOR_ONLY_EDITS | SHARED_EDITS).items())
async def test_authors_edit_changes_only_the_named_fields(ann, ben, collection, edit):
    record_id = await create_record(ann, collection)
    [original] = await list_records(ben, collection)

    await ann.patch_record(collection, record_id, **edit)

    assert await list_records(ben, collection) == [original | edit]


@pytest.mark.parametrize("collection", FIELDS_BY_COLLECTION)
async def test_authors_delete_sends_the_partner_a_tombstone(ann, ben, collection):
    record_id = await create_record(ann, collection)
    cursor = (await ben.get_sync_page())["cursor"]

    await ann.delete_record(collection, record_id)

    tombstones = list_record_tombstones(await ben.get_sync_page(cursor))
    assert tombstones == [{"collection": collection, "id": record_id}]


@pytest.mark.parametrize(("collection", "edit"), AUTHOR_ONLY_EDITS.items())
async def test_partner_cannot_edit_an_author_only_record(ann, ben, collection, edit):
    record_id = await create_record(ann, collection)

    assert_error(await ben.patch_record(collection, record_id, **edit), 403, "not_author")


@pytest.mark.parametrize("collection", AUTHOR_ONLY_EDITS)
async def test_partner_cannot_delete_an_author_only_record(ann, ben, collection):
    record_id = await create_record(ann, collection)

    assert_error(await ben.delete_record(collection, record_id), 403, "not_author")


@pytest.mark.parametrize(("collection", "edit"), SHARED_EDITS.items())
async def test_partner_can_edit_a_shared_record(ann, ben, collection, edit):
    record_id = await create_record(ann, collection)
    [original] = await list_records(ann, collection)

    await ben.patch_record(collection, record_id, **edit)

    assert await list_records(ann, collection) == [original | edit]


@pytest.mark.parametrize("collection", SHARED_EDITS)
async def test_partner_can_delete_a_shared_record(ann, ben, collection):
    record_id = await create_record(ann, collection)

    await ben.delete_record(collection, record_id)

    assert await list_records(ann, collection) == []


AUTHOR_FIELDS = [
    ("contributions", "userId"),
    ("gratitudes", "authorId"),
    ("songs", "addedBy"),
    ("wish-items", "ownerId"),
]


@pytest.mark.parametrize(("collection", "field_name"), AUTHOR_FIELDS)
async def test_body_cannot_name_the_author(ann, ben, collection, field_name):
    fields = FIELDS_BY_COLLECTION[collection] | {field_name: ben.id}

    assert_error(await ann.post_record(collection, **fields), 422, "invalid_request")


@pytest.mark.parametrize(("collection", "field_name"), AUTHOR_FIELDS)
async def test_author_comes_from_the_session(ann, ben, collection, field_name):
    await ann.create_record(collection, **FIELDS_BY_COLLECTION[collection])

    [record] = await list_records(ben, collection)

    assert record[field_name] == ann.id


@pytest.mark.parametrize(
    ("collection", "field_name"),
    [
        ("contributions", "note"),
        ("plans", "note"),
        ("plans", "targetDate"),
        ("songs", "link"),
        ("songs", "note"),
        ("wish-items", "linkText"),
        ("wish-items", "price"),
    ],
)
async def test_null_clears_an_optional_field(ann, collection, field_name):
    record_id = await create_record(ann, collection)

    await ann.patch_record(collection, record_id, **{field_name: None})

    [record] = await list_records(ann, collection)
    assert record[field_name] is None


@pytest.mark.parametrize(
    ("collection", "field_name", "max_length"),
    [
        ("contributions", "note", 300),
        ("plans", "note", 300),
        ("plans", "title", 120),
        ("reflections", "text", 5000),
        ("songs", "artist", 120),
        ("songs", "link", 2000),
        ("songs", "note", 300),
        ("vision-cards", "caption", 200),
        ("wish-items", "linkText", 2000),
    ],
)
async def test_text_is_accepted_up_to_its_limit(ann, collection, field_name, max_length):
    fields = FIELDS_BY_COLLECTION[collection]

    responses = [
        await ann.post_record(collection, **fields | {field_name: "😀" * length})
        for length in (max_length, max_length + 1)
    ]

    assert [response.status_code for response in responses] == [201, 422]
