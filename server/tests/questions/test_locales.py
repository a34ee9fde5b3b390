import pytest

from tests.support.assertions import assert_error

FIRST_QUESTION_TEXTS = {
    "en": "What is the very first thing you remember noticing about me?",
    "es": "¿Qué es lo primero que recuerdas haber notado de mí?",
    "de": "Was ist dir an mir als Allererstes aufgefallen?",
}


async def set_locale(user, locale):
    return await user.send_request("PATCH", "/me", json={"locale": locale})


async def list_pack_questions(user):
    packs = await user.call_api("GET", "/question-packs")
    return [question for pack in packs for question in pack["questions"]]


async def test_locale_defaults_to_english(ann):
    assert (await ann.call_api("GET", "/me"))["locale"] == "en"


@pytest.mark.parametrize("locale", ["fr", None])
async def test_unsupported_locale_is_refused(ann, locale):
    assert_error(await set_locale(ann, locale), 422, "invalid_request")


@pytest.mark.parametrize(("locale", "expected_text"), FIRST_QUESTION_TEXTS.items())
async def test_partners_get_the_same_question_in_their_own_locales(ann, ben, locale, expected_text):
    await set_locale(ben, locale)

    assert await ben.get_todays_question() == await ann.get_todays_question() | {
        "text": expected_text
    }


async def test_unpaired_user_gets_the_question_of_a_first_day(ann, create_user):
    inviter = await create_user("Fay")
    await set_locale(inviter, "de")

    question = await inviter.call_api("GET", "/daily-questions/first")

    assert question["questionId"] == (await ann.get_todays_question())["questionId"]
    assert question["text"] == FIRST_QUESTION_TEXTS["de"]


async def test_there_are_eight_packs_of_30_questions(ann):
    packs = await ann.call_api("GET", "/question-packs")

    assert [len(pack["questions"]) for pack in packs] == [30] * 8


async def test_pack_questions_keep_their_ids_in_another_locale(ann, ben):
    await set_locale(ben, "zh-Hans")

    pairs = zip(await list_pack_questions(ann), await list_pack_questions(ben), strict=True)

    for english, chinese in pairs:
        assert english["id"] == chinese["id"]
        assert english["text"] != chinese["text"]


@pytest.mark.parametrize("path", ["/daily-questions", "/daily-questions/first", "/question-packs"])
async def test_locale_parameter_overrides_the_users_locale(ann, ben, path):
    await set_locale(ben, "de")

    assert await ann.call_api("GET", f"{path}?locale=de") == await ben.call_api("GET", path)
