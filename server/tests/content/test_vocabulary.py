from uuid import uuid4

import pytest

from tests.content.sources import (
    read_local_notification_texts,
    read_notification_texts,
    read_reflection_prompts,
    read_source_texts,
)
from tests.content.vocabulary import find_excluded_terms
from twinleaf.notifications.messages import build_capsule_notification


@pytest.mark.parametrize(
    "read_texts",
    [
        read_source_texts,
        read_reflection_prompts,
        read_notification_texts,
        read_local_notification_texts,
    ],
)
def test_text_has_no_excluded_vocabulary(read_texts):
    violations = [(term, text) for text in read_texts() for term in find_excluded_terms(text)]

    assert violations == []


@pytest.mark.parametrize(
    ("text", "expected_term"),
    [
        ("You have a new match!", "match"),
        ("What does intimacy mean to you?", "intimacy"),
        ("What is your Love Language?", "Love Language"),
        ("Which symptoms did you notice today?", "symptoms"),
        ("Your husband has answered.", "husband"),
    ],
)
def test_excluded_term_is_found(text, expected_term):
    assert find_excluded_terms(text) == [expected_term]


def test_excluded_term_inside_another_word_is_allowed():
    assert find_excluded_terms("An extra present: an ornamental telescope from Essex.") == []


def test_notification_texts_include_literals_inside_functions():
    notification = build_capsule_notification(uuid4())

    assert notification.body in read_notification_texts()


def test_local_notification_texts_include_the_daily_reminder():
    assert "It's here whenever you have a minute." in read_local_notification_texts()
