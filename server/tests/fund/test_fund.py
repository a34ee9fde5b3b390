from datetime import timedelta
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter

from tests.support.assertions import assert_error
from tests.support.sync import list_record_tombstones
from twinleaf.core.money import Amount

GOAL = {"goalName": "Japan", "goalAmount": "1000", "currency": "EUR"}
INVALID_AMOUNTS = ["0", "-5", "0.0001", "1000000000000", "15,38", "NaN", "Infinity", "1e-999", ""]


@pytest.fixture
async def fund_id(ann):
    return await ann.create_record("funds", **GOAL)


async def load_fund(user):
    [fund] = (await user.get_sync_page())["funds"]
    return fund


async def test_goal_reaches_the_partner(ben, fund_id):
    assert (await load_fund(ben)).items() >= {**GOAL, "isFinished": False}.items()


async def test_second_first_goal_keeps_the_earlier_goal_and_its_money(ann, ben, fund_id):
    await ann.create_record("contributions", fundId=fund_id, amount="1500")

    yen_fund_id = await ben.create_record("funds", **GOAL | {"currency": "JPY"})

    page = await ann.get_sync_page()
    currencies = {fund["id"]: fund["currency"] for fund in page["funds"]}
    assert currencies == {fund_id: "EUR", yen_fund_id: "JPY"}
    assert page["contributions"][0]["fundId"] == fund_id


async def test_edits_of_different_goal_fields_are_both_kept(ann, ben, fund_id):
    await ann.patch_record("funds", fund_id, goalName="Peru")
    await ben.patch_record("funds", fund_id, goalAmount="2500.50")

    fund = await load_fund(ann)
    assert (fund["goalName"], fund["goalAmount"]) == ("Peru", "2500.50")


async def test_currency_is_stored_in_upper_case(ann):
    await ann.create_record("funds", **GOAL | {"currency": "jpy"})

    assert (await load_fund(ann))["currency"] == "JPY"


@pytest.mark.parametrize("currency", ["", "EU", "EURO", "€€€", "123", None])
async def test_invalid_currency_is_refused(ann, currency):
    response = await ann.post_record("funds", **GOAL | {"currency": currency})

    assert_error(response, 422, "invalid_request")


async def test_currency_cannot_change(ann, fund_id):
    assert_error(await ann.patch_record("funds", fund_id, currency="JPY"), 422, "invalid_request")


async def test_finished_goal_keeps_its_contributions(ann, ben, fund_id):
    await ann.create_record("contributions", fundId=fund_id, amount="300")

    await ben.patch_record("funds", fund_id, isFinished=True)

    page = await ann.get_sync_page()
    assert (page["funds"][0]["isFinished"], page["contributions"][0]["amount"]) == (True, "300")


async def test_finished_at_is_the_time_of_the_first_finish(ann, ben, fund_id, clock):
    expected_date = clock.get_now().date().isoformat()
    await ann.patch_record("funds", fund_id, isFinished=True)
    clock.advance_time(timedelta(days=2))

    await ben.patch_record("funds", fund_id, isFinished=True)

    assert (await load_fund(ann))["finishedAt"].startswith(expected_date)


async def test_reopening_clears_finished_at(ann, fund_id):
    await ann.patch_record("funds", fund_id, isFinished=True)

    await ann.patch_record("funds", fund_id, isFinished=False)

    assert (await load_fund(ann))["finishedAt"] is None


async def test_finished_goal_accepts_a_late_contribution(ann, ben, fund_id):
    await ann.patch_record("funds", fund_id, isFinished=True)

    response = await ben.post_record("contributions", fundId=fund_id, amount="300")

    assert response.status_code == 201


async def test_contribution_requires_a_fund_id(ann, fund_id):
    assert_error(await ann.post_record("contributions", amount="300"), 422, "invalid_request")


async def test_contribution_to_a_deleted_goal_is_not_found(ann, ben, fund_id):
    await ann.delete_record("funds", fund_id)

    response = await ben.post_record("contributions", fundId=fund_id, amount="300")

    assert_error(response, 404, "not_found")


async def test_contribution_cannot_move_to_another_goal(ann, fund_id):
    contribution_id = await ann.create_record("contributions", fundId=fund_id, amount="300")
    other_fund_id = await ann.create_record("funds", **GOAL)

    response = await ann.patch_record("contributions", contribution_id, fundId=other_fund_id)

    assert_error(response, 422, "invalid_request")


async def test_goal_with_the_partners_contribution_cannot_be_deleted(ann, ben, fund_id):
    await ann.create_record("contributions", fundId=fund_id, amount="300")
    await ben.create_record("contributions", fundId=fund_id, amount="950")

    assert_error(await ann.delete_record("funds", fund_id), 409, "fund_in_use")

    assert len((await ann.get_sync_page())["contributions"]) == 2


async def test_deleting_a_goal_deletes_only_its_contributions(ann, ben, fund_id):
    contribution_id = await ben.create_record("contributions", fundId=fund_id, amount="300")
    other_fund_id = await ann.create_record("funds", **GOAL)
    await ann.create_record("contributions", fundId=other_fund_id, amount="950")
    cursor = (await ann.get_sync_page())["cursor"]

    await ben.delete_record("funds", fund_id)

    tombstones = list_record_tombstones(await ann.get_sync_page(cursor))
    assert {tombstone["id"] for tombstone in tombstones} == {fund_id, contribution_id}


@pytest.mark.parametrize("amount", ["0.001", "0.10", "1250", "999999999999.999"])
async def test_contribution_amount_is_stored_exactly(ann, ben, fund_id, amount):
    await ann.create_record("contributions", fundId=fund_id, amount=amount)

    assert (await ben.get_sync_page())["contributions"][0]["amount"] == amount


@pytest.mark.parametrize("amount", INVALID_AMOUNTS)
async def test_invalid_amount_is_refused_in_every_money_field(ann, fund_id, amount):
    responses = [
        await ann.post_record("funds", **GOAL | {"goalAmount": amount}),
        await ann.post_record("contributions", fundId=fund_id, amount=amount),
        await ann.post_record("wish-items", title="Camera", price=amount, currency="EUR"),
        await ann.post_record("gift-ideas", title="Scarf", price=amount, currency="EUR"),
    ]

    assert [response.status_code for response in responses] == [422, 422, 422, 422]


@given(st.decimals(min_value="0.001", max_value="999999999999.999", places=3))
def test_amount_serializes_as_a_plain_decimal_of_equal_value(value):
    adapter = TypeAdapter(Amount)

    text = adapter.dump_python(adapter.validate_python(f"{value.normalize():E}"), mode="json")

    assert "E" not in text
    assert Decimal(text) == value
