from collections import Counter
from hashlib import sha256
from typing import get_args

import pytest

from tests.content.sources import list_entry_texts, read_source_entries
from tests.content.vocabulary import find_translated_excluded_terms
from twinleaf.core.locales import SOURCE_LOCALE, Locale
from twinleaf.questions.content import Translation, read_entries

SOURCES = {entry.key: entry for entry in read_source_entries()}


@pytest.fixture(params=[locale for locale in get_args(Locale) if locale != SOURCE_LOCALE])
def locale(request):
    return request.param


@pytest.fixture
def translations(locale):
    return read_entries(f"translations/{locale}.tsv", Translation)


def calculate_source_digest(key):
    return sha256("|".join(list_entry_texts(SOURCES[key])).encode()).hexdigest()[:8]


def test_source_keys_are_unique():
    assert len(SOURCES) == len(read_source_entries())


def test_every_entry_has_one_translation(translations):
    assert sorted(entry.key for entry in translations) == sorted(SOURCES)


def test_no_translation_is_blank_or_english(translations):
    assert [
        entry.key for entry in translations if entry.text.strip() in ("", SOURCES[entry.key].text)
    ] == []


def test_no_translation_is_stale(translations):
    expected_digests = {
        entry.key: calculate_source_digest(entry.key)
        for entry in translations
        if entry.source_digest != calculate_source_digest(entry.key)
    }

    assert expected_digests == {}, "Revise these translations, then set their source_digest"


def test_translation_keeps_the_number_of_choices(translations):
    choice_counts = {entry.key: len(entry.choices or []) for entry in translations}

    assert choice_counts == {key: len(entry.choices or []) for key, entry in SOURCES.items()}


def test_translations_have_no_duplicates(translations):
    counts = Counter(entry.text.casefold() for entry in translations)

    assert [text for text, count in counts.items() if count > 1] == []


def test_translations_have_no_excluded_vocabulary(translations, locale):
    violations = [
        (entry.key, term)
        for entry in translations
        for text in list_entry_texts(entry)
        for term in find_translated_excluded_terms(text, locale)
    ]

    assert violations == []


@pytest.mark.parametrize(
    ("text_locale", "text", "expected_terms"),
    [
        ("es", "¿Vamos a Terapia?", ["Terapia"]),
        ("es", "Un texto extra", []),
        ("de", "Unser erstes Date", ["Date"]),
        ("zh-Hans", "我们去约会吧", ["约会"]),
    ],
)
def test_excluded_terms_match_words_stems_and_chinese_substrings(text_locale, text, expected_terms):
    assert find_translated_excluded_terms(text, text_locale) == expected_terms
