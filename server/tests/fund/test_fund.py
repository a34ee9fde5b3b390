from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter

from tests.support.assertions import assert_error
from twinleaf.core.money import Amount

GOAL = {"goalName": "Japan", "goalAmount": "1000", "currency": "EUR"}
INVALID_AMOUNTS = ["0", "-5", "0.0001", "1000000000000", "15,38", "NaN", "Infinity", "1e-999", ""]


async def write_fund(user, method, **fields):
    return await user.send_request(method, f"{user.couple_path}/fund", json=fields)


async def test_goal_reaches_the_partner(ann, ben):
    cursor = (await ben.get_sync_page())["cursor"]

    await write_fund(ann, "PUT", **GOAL)

    assert (await ben.get_sync_page(cursor))["fund"] == {"coupleId": ann.couple_id, **GOAL}


async def test_goal_edit_reaches_the_partner(ann, ben):
    await write_fund(ann, "PUT", **GOAL)
    cursor = (await ann.get_sync_page())["cursor"]

    await write_fund(ben, "PATCH", goalName="Peru")

    assert (await ann.get_sync_page(cursor))["fund"]["goalName"] == "Peru"


async def test_second_put_replaces_the_goal(ann, ben):
    await write_fund(ann, "PUT", **GOAL)

    await write_fund(ben, "PUT", **GOAL | {"goalName": "Peru"})

    assert (await ann.get_sync_page())["fund"]["goalName"] == "Peru"


async def test_edits_of_different_goal_fields_are_both_kept(ann, ben):
    await write_fund(ann, "PUT", **GOAL)

    await write_fund(ann, "PATCH", goalName="Peru")
    await write_fund(ben, "PATCH", goalAmount="2500.50")

    fund = (await ann.get_sync_page())["fund"]
    assert (fund["goalName"], fund["goalAmount"]) == ("Peru", "2500.50")


async def test_edit_without_a_fund_is_not_found(ann):
    assert_error(await write_fund(ann, "PATCH", goalName="Peru"), 404, "not_found")


async def test_currency_is_stored_in_upper_case(ann):
    await write_fund(ann, "PUT", **GOAL | {"currency": "jpy"})

    assert (await ann.get_sync_page())["fund"]["currency"] == "JPY"


@pytest.mark.parametrize("currency", ["", "EU", "EURO", "€€€", "123", None])
async def test_invalid_currency_is_refused(ann, currency):
    response = await write_fund(ann, "PUT", **GOAL | {"currency": currency})

    assert_error(response, 422, "invalid_request")


async def test_currency_change_converts_no_amount(ann):
    await write_fund(ann, "PUT", **GOAL)
    await ann.create_record("contributions", amount="15.38")

    await write_fund(ann, "PATCH", currency="JPY")

    page = await ann.get_sync_page()
    assert (page["fund"]["goalAmount"], page["contributions"][0]["amount"]) == ("1000", "15.38")


@pytest.mark.parametrize("amount", ["0.001", "0.10", "1250", "999999999999.999"])
async def test_contribution_amount_is_stored_exactly(ann, ben, amount):
    await ann.create_record("contributions", amount=amount)

    assert (await ben.get_sync_page())["contributions"][0]["amount"] == amount


@pytest.mark.parametrize("amount", INVALID_AMOUNTS)
async def test_invalid_amount_is_refused_in_every_money_field(ann, amount):
    responses = [
        await write_fund(ann, "PUT", **GOAL | {"goalAmount": amount}),
        await ann.post_record("contributions", amount=amount),
        await ann.post_record("wish-items", title="Camera", price=amount),
    ]

    assert [response.status_code for response in responses] == [422, 422, 422]


@given(st.decimals(min_value="0.001", max_value="999999999999.999", places=3))
def test_amount_serializes_as_a_plain_decimal_of_equal_value(value):
    adapter = TypeAdapter(Amount)

    text = adapter.dump_python(adapter.validate_python(f"{value.normalize():E}"), mode="json")

    assert "E" not in text
    assert Decimal(text) == value
