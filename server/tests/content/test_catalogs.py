"""The server's gettext catalogues, and the vocabulary of the app's."""

import re

import pytest
from babel.messages.pofile import read_po

from dev.update_catalogs import extract_template
from tests.content.sources import CATALOG_PATH
from tests.content.vocabulary import find_excluded_terms, find_translated_excluded_terms
from twinleaf.core.locales import SOURCE_LOCALE, TRANSLATED_LOCALES
from twinleaf.core.translations import read_catalog

PLACEHOLDER_PATTERN = re.compile(r"\{[^}]*\}|%\(\w+\)s|[{}%]")
PLACEHOLDER_NAME_PATTERN = re.compile(r"\{\w+[,}]|%\(\w+\)s", re.ASCII)
# The disclaimers, and the example of an anniversary.
EXEMPT_MESSAGE_PATTERN = re.compile(r"\b[Nn]ot (a )?(dating|therapy)|^Our first date$")
# Screens use these for calendar dates, search results and passwords.
ALLOWED_ENGLISH_TERMS = {"a date", "match", "matches"}


def read_app_catalog(locale):
    with CATALOG_PATH.with_stem(locale).open("rb") as file:
        return read_po(file)


def list_forms(text):
    """Babel stores a message that has plural forms as a sequence."""
    return [text] if isinstance(text, str) else list(text)


def list_translations(catalog):
    """Return a (source, translation) pair for each form of each message."""
    return [
        (list_forms(message.id)[0], text)
        for message in catalog
        if message.id
        for text in list_forms(message.string or "")
    ]


def list_keys(catalog):
    return {(message.context, list_forms(message.id)[0]) for message in catalog if message.id}


@pytest.fixture(params=TRANSLATED_LOCALES)
def locale(request):
    return request.param


@pytest.fixture(scope="module")
def template():
    return extract_template()


def test_catalog_has_exactly_the_messages_of_the_source(locale, template):
    assert list_keys(read_catalog(locale)) == list_keys(template), "Run dev.update_catalogs"


def test_every_message_is_translated(locale):
    assert [source for source, text in list_translations(read_catalog(locale)) if not text] == []


def test_no_message_is_fuzzy(locale):
    assert [message.id for message in read_catalog(locale) if message.fuzzy] == []


def test_translations_keep_their_placeholders(locale):
    assert [
        source
        for source, text in list_translations(read_catalog(locale))
        if set(PLACEHOLDER_PATTERN.findall(text)) != set(PLACEHOLDER_PATTERN.findall(source))
    ] == []


def test_english_messages_have_no_excluded_vocabulary(template):
    assert [
        (term, source)
        for _, source in list_keys(template) | list_keys(read_app_catalog(SOURCE_LOCALE))
        if not EXEMPT_MESSAGE_PATTERN.search(source)
        for term in find_excluded_terms(source)
        if term.lower() not in ALLOWED_ENGLISH_TERMS
    ] == []


@pytest.mark.parametrize("read_messages", [read_catalog, read_app_catalog])
def test_translations_have_no_excluded_vocabulary(locale, read_messages):
    assert [
        (term, text)
        for source, text in list_translations(read_messages(locale))
        if not EXEMPT_MESSAGE_PATTERN.search(source)
        for term in find_translated_excluded_terms(PLACEHOLDER_NAME_PATTERN.sub(" ", text), locale)
    ] == []
