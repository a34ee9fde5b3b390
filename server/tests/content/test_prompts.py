"""The rules that daily questions, pack questions and reflection prompts share."""

from collections import Counter

import pytest

from tests.content.similarity import find_near_duplicates
from tests.content.sources import (
    read_pack_question_texts,
    read_question_texts,
    read_reflection_prompts,
)

MAX_PROMPT_LENGTH = 120


@pytest.fixture(params=[read_question_texts, read_pack_question_texts, read_reflection_prompts])
def prompts(request):
    return request.param()


def test_app_has_130_reflection_prompts():
    assert len(read_reflection_prompts()) == 130


def test_prompts_are_within_the_length_limit(prompts):
    assert [prompt for prompt in prompts if not 0 < len(prompt) <= MAX_PROMPT_LENGTH] == []


def test_prompts_use_straight_apostrophes(prompts):
    assert [prompt for prompt in prompts if "’" in prompt] == []


def test_prompts_have_no_duplicates(prompts):
    assert [prompt for prompt, count in Counter(prompts).items() if count > 1] == []


def test_prompts_have_no_near_duplicates():
    texts = read_question_texts() + read_pack_question_texts() + read_reflection_prompts()

    assert find_near_duplicates(texts) == []
