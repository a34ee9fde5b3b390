import pytest

from tests.support.assertions import assert_error


@pytest.mark.parametrize("name", ["\u200b", "\u200d \u2060", "\ufe0f", "\u3164", "\u2800"])
async def test_invisible_display_name_is_refused(ann, name):
    response = await ann.send_request("PATCH", "/me", json={"displayName": name})

    assert_error(response, 422, "invalid_request")


@pytest.mark.parametrize("name", ["🇧🇷", "👩\u200d🚀", "\U0001fae9", "明", "?"])
async def test_display_name_without_latin_letters_is_kept(ann, name):
    assert (await ann.call_api("PATCH", "/me", json={"displayName": name}))["displayName"] == name
