"""Sends every route to Ann and Ben's couple, from each kind of caller outside it."""

from dataclasses import replace
from datetime import date

import pytest

from dev.api_client import pair_users, request_code, sign_in_user
from dev.populated_couple import FIELDS_BY_COLLECTION, unpair_user
from tests.isolation.routes import (
    ACCOUNT_ROUTES,
    ACTIVE_COUPLE_ROUTES,
    AUTHENTICATED_ROUTES,
    COUPLE_ID_ROUTES,
    OPENAPI_ROUTES,
    PUBLIC_ROUTES,
    ROW_ID_ROUTES,
    build_body,
    build_path,
    create_target,
    send_route_request,
)
from tests.support.assertions import assert_error
from tests.support.stored_data import find_rows_containing

RECORD_ID_ROUTES = [route for route in COUPLE_ID_ROUTES if "{id}" in route]
UNPAIRED_NON_MEMBERS = ["unpaired_user", "ex_partner"]
PAIRED_NON_MEMBERS = ["other_couple_member", "ex_partner_with_new_couple"]
NON_MEMBERS = UNPAIRED_NON_MEMBERS + PAIRED_NON_MEMBERS


@pytest.fixture
def couple(populated_couple):
    return populated_couple


@pytest.fixture
async def other_couple(target, create_paired_users):
    return await create_paired_users(("Eve", "Fay"))


@pytest.fixture
async def non_member(request, target, ben, create_user):
    """The caller that `request.param` names."""
    if request.param in ("ex_partner", "ex_partner_with_new_couple"):
        await unpair_user(ben)
        user = ben
    else:
        user = await create_user("Eve")
    if request.param in ("other_couple_member", "ex_partner_with_new_couple"):
        await pair_users(user, await create_user("Fay"), date(2026, 1, 1))
    return user


async def collect_errors(caller, routes, target):
    """Return the status and error code of each of `routes`."""
    return {route: get_error(await send_route_request(caller, route, target)) for route in routes}


def get_error(response):
    return response.status_code, None if response.is_success else response.json()["code"]


@pytest.fixture
def send_every_route(client, mailer, target):
    """Return the response of every route. Those that end the couple or the session go last."""

    async def send_requests(caller):
        final_routes = ["POST /unpair", "DELETE /me"]
        routes = [route for route in AUTHENTICATED_ROUTES if route not in final_routes]
        return {route: await send_request(caller, route) for route in routes + final_routes}

    async def send_request(caller, route):
        if route == "POST /auth/logout":
            second_session = await sign_in_user(client, mailer, caller.email)
            return await send_route_request(second_session, route, target)
        if route == "PUT /me/password":
            code = await request_code(client, mailer, caller.email)
            return await send_route_request(caller, route, target, code=code)
        return await send_route_request(caller, route, target)

    return send_requests


def test_suite_covers_every_route_of_the_openapi_file():
    assert {*PUBLIC_ROUTES, *AUTHENTICATED_ROUTES} == set(OPENAPI_ROUTES)


async def test_every_couple_request_of_the_suite_succeeds_for_a_member(ann, target):
    routes = [*ACTIVE_COUPLE_ROUTES, *COUPLE_ID_ROUTES, *ROW_ID_ROUTES]
    # Deletions follow the other requests for their row, and the session ends last.
    final_routes = ["POST /unpair", "DELETE /me/sessions/{id}"]
    routes.sort(key=lambda route: (route in final_routes, route.startswith("DELETE")))

    errors = await collect_errors(ann, routes, target)

    assert {route: code for route, (_, code) in errors.items() if code} == {}


async def test_signed_out_caller_is_refused_by_every_route(client, target):
    errors = {}
    for route in AUTHENTICATED_ROUTES:
        method, path_template = route.split()
        path, body = build_path(path_template, target), build_body(route, target)
        errors[route] = get_error(await client.request(method, path, json=body))

    assert errors == dict.fromkeys(AUTHENTICATED_ROUTES, (401, "invalid_session"))


async def test_revoked_session_of_a_member_is_refused_by_every_route(ann, target):
    await ann.call_api("POST", "/auth/logout")

    errors = await collect_errors(ann, AUTHENTICATED_ROUTES, target)

    assert errors == dict.fromkeys(AUTHENTICATED_ROUTES, (401, "invalid_session"))


@pytest.mark.parametrize("non_member", UNPAIRED_NON_MEMBERS, indirect=True)
async def test_unpaired_caller_is_refused_by_every_couple_route(non_member, target):
    routes = [*ACTIVE_COUPLE_ROUTES, *COUPLE_ID_ROUTES, *ROW_ID_ROUTES]

    assert await collect_errors(non_member, routes, target) == {
        **dict.fromkeys(routes, (403, "not_paired")),
        "DELETE /me/sessions/{id}": (404, "not_found"),
    }


@pytest.mark.parametrize("non_member", PAIRED_NON_MEMBERS, indirect=True)
async def test_member_of_another_couple_is_refused_by_every_route_with_an_id(non_member, target):
    routes = [*COUPLE_ID_ROUTES, *ROW_ID_ROUTES]

    assert await collect_errors(non_member, routes, target) == {
        **dict.fromkeys(routes, (403, "not_member")),
        "DELETE /me/sessions/{id}": (404, "not_found"),
        "POST /signals/{id}/seen": (404, "not_found"),
    }


@pytest.mark.parametrize("non_member", PAIRED_NON_MEMBERS, indirect=True)
async def test_foreign_record_id_under_the_callers_couple_id_is_not_found(non_member, target):
    mixed_target = replace(target, couple_id=non_member.couple_id)

    errors = await collect_errors(non_member, RECORD_ID_ROUTES, mixed_target)

    assert errors == dict.fromkeys(RECORD_ID_ROUTES, (404, "not_found"))


async def test_author_cannot_reach_their_old_records_from_a_new_couple(ann, target, create_user):
    await unpair_user(ann)
    await pair_users(ann, await create_user("Fay"), date(2026, 1, 1))

    errors = await collect_errors(ann, RECORD_ID_ROUTES, replace(target, couple_id=ann.couple_id))

    assert errors == dict.fromkeys(RECORD_ID_ROUTES, (404, "not_found"))


@pytest.mark.parametrize("non_member", PAIRED_NON_MEMBERS, indirect=True)
async def test_foreign_parent_id_in_a_body_is_refused(non_member, target):
    expected_errors = {
        "POST /couples/{coupleId}/answers": (422, "question_unavailable"),
        "POST /couples/{coupleId}/comments": (404, "not_found"),
        "POST /couples/{coupleId}/reactions": (404, "not_found"),
        "POST /couples/{coupleId}/contributions": (404, "not_found"),
        "POST /couples/{coupleId}/plan-steps": (404, "not_found"),
    }
    mixed_target = replace(target, couple_id=non_member.couple_id)

    assert await collect_errors(non_member, expected_errors, mixed_target) == expected_errors


@pytest.mark.parametrize("non_member", PAIRED_NON_MEMBERS, indirect=True)
async def test_foreign_photo_key_cannot_be_attached(non_member, target):
    for photo_key in target.photo_keys.values():
        memory_fields = {**FIELDS_BY_COLLECTION["memories"], "photoKeys": [photo_key]}
        for response in [
            await non_member.post_record("memories", **memory_fields),
            await non_member.post_record("vision-cards", imageKey=photo_key),
            await non_member.send_request("PATCH", "/me", json={"photoKey": photo_key}),
        ]:
            assert_error(response, 422, "invalid_photo_key")


@pytest.mark.parametrize("non_member", NON_MEMBERS, indirect=True)
async def test_no_kind_of_photo_is_readable(non_member, target):
    statuses = {
        usage: (await non_member.send_request("GET", f"/media/{photo_key}")).status_code
        for usage, photo_key in target.photo_keys.items()
    }

    assert statuses == dict.fromkeys(target.photo_keys, 403)


async def test_create_with_a_foreign_record_id_neither_collides_nor_overwrites(
    context, target, other_couple
):
    eve, fay = other_couple
    own_target = await create_target(eve, fay)
    rows_before = await find_rows_containing(context, target.couple_id)

    for collection in FIELDS_BY_COLLECTION:
        route = "POST /couples/{coupleId}/" + collection
        response = await send_route_request(eve, route, own_target, id=target.ids[collection])
        assert response.status_code == 201, route

    assert await find_rows_containing(context, target.couple_id) == rows_before


@pytest.mark.parametrize("non_member", UNPAIRED_NON_MEMBERS, indirect=True)
async def test_account_routes_work_without_a_couple(non_member, send_every_route):
    responses = await send_every_route(non_member)

    errors = {
        route: get_error(responses[route]) for route in ACCOUNT_ROUTES if responses[route].is_error
    }
    assert errors == {"POST /pair/accept": (400, "invalid_code")}


@pytest.mark.parametrize("non_member", NON_MEMBERS, indirect=True)
async def test_no_route_returns_the_couples_data(non_member, ann, target, send_every_route):
    private_values = [ann.id, ann.email, *target.ids.values(), *target.photo_keys.values()]

    responses = await send_every_route(non_member)

    # An error message may repeat an id that the caller put in the path.
    leaks = [
        (route, value)
        for route, response in responses.items()
        for value in private_values
        if value.encode() in response.content and value not in response.url.path
    ]
    assert leaks == []


@pytest.mark.parametrize("non_member", NON_MEMBERS, indirect=True)
async def test_no_route_changes_a_members_rows(non_member, ann, ben, context, send_every_route):
    rows_before = await find_rows_containing(context, ann.id)

    await send_every_route(non_member)

    rows_after = await find_rows_containing(context, ann.id)
    # An ex-partner's DELETE /me clears their own id from the couple row.
    del rows_before["couples"], rows_after["couples"]
    if non_member is ben:
        # It also deletes their responses to Ann's answer, and hers to theirs.
        for rows in (rows_before, rows_after):
            rows.pop("comments", None)
            rows.pop("reactions", None)
    assert rows_after == rows_before
