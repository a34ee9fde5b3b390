"""The values that the migration computes for the release's fund and prices."""

import psycopg

from dev.databases import create_empty_database, migrate_database
from tests.support.assertions import assert_error
from tests.support.release import RECORD_IDS, RELEASE_DIRECTORY

BARE_PRICE_ID = RECORD_IDS["pricedWishWithoutFund"]


async def load_price(user, wish_id):
    [wish] = [wish for wish in (await user.get_sync_page())["wishItems"] if wish["id"] == wish_id]
    return wish["price"], wish["currency"]


async def test_price_takes_the_funds_currency(server):
    assert await load_price(server.users["ben"], RECORD_IDS["pricedWish"]) == ("39.90", "EUR")


async def test_price_without_a_fund_has_no_currency(server):
    assert await load_price(server.users["dan"], BARE_PRICE_ID) == ("25", None)


async def test_owner_chooses_the_missing_currency(server):
    await server.users["cat"].patch_record("wish-items", BARE_PRICE_ID, currency="JPY")

    assert await load_price(server.users["dan"], BARE_PRICE_ID) == ("25", "JPY")


async def test_wish_without_a_currency_accepts_other_edits(server):
    response = await server.users["cat"].patch_record("wish-items", BARE_PRICE_ID, got=True)

    assert response.status_code == 204


async def test_wish_without_a_currency_refuses_a_new_price(server):
    response = await server.users["cat"].patch_record("wish-items", BARE_PRICE_ID, price="30")

    assert_error(response, 422, "invalid_request")


async def test_fund_takes_the_couples_id_and_every_contribution(server):
    ben = server.users["ben"]

    page = await ben.get_sync_page()

    assert [(fund["id"], fund["isFinished"]) for fund in page["funds"]] == [(ben.couple_id, False)]
    assert [record["fundId"] for record in page["contributions"]] == [ben.couple_id] * 2


def test_contributions_without_a_fund_get_a_goal_without_a_currency():
    with create_empty_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute((RELEASE_DIRECTORY / "database.sql").read_bytes())
            connection.execute("DELETE FROM public.funds")

        migrate_database(database_url)

        with psycopg.connect(database_url) as connection:
            funds = connection.execute("SELECT goal_amount::text, currency FROM funds").fetchall()
    assert funds == [("420.50", "XXX")]
