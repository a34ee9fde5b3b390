import pytest

from tests.content.similarity import find_near_duplicates

ORIGINAL_TEXT = "If we opened a tiny shop, what would it sell?"


@pytest.mark.parametrize(
    "reworded_text",
    [
        pytest.param("if we opened a TINY shop... what would it sell", id="case and punctuation"),
        pytest.param("What would we sell if we opened a tiny shop?", id="word order"),
        pytest.param("We're opening two tiny shops. What are we selling?", id="inflection"),
        pytest.param("What would our little shop sell when it opens?", id="replaced word"),
    ],
)
def test_reworded_question_is_a_near_duplicate(reworded_text):
    assert find_near_duplicates([ORIGINAL_TEXT, reworded_text]) == [(ORIGINAL_TEXT, reworded_text)]


@pytest.mark.parametrize(
    "different_text",
    [
        pytest.param("Which shop do you miss?", id="same subject"),
        pytest.param("If we had a tiny boat, what would it be called?", id="same structure"),
    ],
)
def test_different_question_is_not_a_near_duplicate(different_text):
    assert find_near_duplicates([ORIGINAL_TEXT, different_text]) == []
