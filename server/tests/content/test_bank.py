from collections import Counter
from itertools import pairwise, permutations
from typing import get_args

import pytest

from twinleaf.questions.bank import read_bank_file
from twinleaf.questions.models import QuestionCategory

CATEGORIES = get_args(QuestionCategory)


@pytest.fixture(scope="module")
def entries():
    return read_bank_file()


def test_bank_has_730_questions(entries):
    assert len(entries) == 730


def test_keys_number_the_questions_consecutively(entries):
    expected_keys = [f"daily-{number:04d}" for number in range(1, len(entries) + 1)]

    assert [entry.key for entry in entries] == expected_keys


def test_every_question_ends_with_a_question_mark(entries):
    assert [entry.text for entry in entries if not entry.text.endswith("?")] == []


@pytest.mark.parametrize("category", CATEGORIES)
def test_category_has_at_least_a_tenth_of_the_questions(entries, category):
    counts_by_category = Counter(entry.category for entry in entries)

    assert counts_by_category[category] >= len(entries) / 10


def test_consecutive_questions_differ_in_category(entries):
    repeated_entries = [
        current for previous, current in pairwise(entries) if current.category == previous.category
    ]

    assert repeated_entries == []


def test_category_changes_when_the_bank_wraps(entries):
    assert entries[-1].category != entries[0].category


def test_categories_follow_no_fixed_rotation(entries):
    transitions = set(pairwise(entry.category for entry in entries))

    assert transitions >= set(permutations(CATEGORIES, 2))
