import pytest

from tests.support.assertions import assert_error

PRICED_COLLECTIONS = ["wish-items", "gift-ideas"]


async def load_price(user):
    [wish] = (await user.get_sync_page())["wishItems"]
    return wish["price"], wish["currency"]


async def test_price_reaches_the_partner_in_its_currency_without_a_fund(ann, ben):
    await ann.create_record("wish-items", title="Teapot", price="12000", currency="JPY")

    assert await load_price(ben) == ("12000", "JPY")


async def test_first_goal_leaves_the_currency_of_a_wish(ann, ben):
    await ann.create_record("wish-items", title="Lamp", price="89.99", currency="USD")

    await ben.create_record("funds", goalName="Japan", goalAmount="600000", currency="JPY")

    assert await load_price(ben) == ("89.99", "USD")


@pytest.mark.parametrize("collection", PRICED_COLLECTIONS)
async def test_create_with_a_price_requires_a_currency(ann, collection):
    response = await ann.post_record(collection, title="Lamp", price="90")

    assert_error(response, 422, "invalid_request")


@pytest.mark.parametrize("collection", PRICED_COLLECTIONS)
async def test_added_price_requires_a_currency(ann, collection):
    record_id = await ann.create_record(collection, title="Lamp")

    assert_error(await ann.patch_record(collection, record_id, price="90"), 422, "invalid_request")


@pytest.mark.parametrize("collection", PRICED_COLLECTIONS)
async def test_currency_of_a_price_cannot_be_cleared(ann, collection):
    record_id = await ann.create_record(collection, title="Lamp", price="90", currency="USD")

    response = await ann.patch_record(collection, record_id, currency=None)

    assert_error(response, 422, "invalid_request")


async def test_changed_price_keeps_its_currency(ann, ben):
    wish_id = await ann.create_record("wish-items", title="Lamp", price="90", currency="USD")

    await ann.patch_record("wish-items", wish_id, price="75")

    assert await load_price(ben) == ("75", "USD")
