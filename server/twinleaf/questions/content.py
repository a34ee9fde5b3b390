"""Reads the data files of questions, packs and their translations."""

import csv
from functools import cache
from hashlib import sha256
from pathlib import Path
from typing import Annotated, Literal, TypeVar
from uuid import UUID, uuid5

from pydantic import BaseModel, BeforeValidator

from twinleaf.core.locales import SOURCE_LOCALE, Locale
from twinleaf.questions.models import QuestionCategory

CONTENT_DIRECTORY = Path(__file__).parent
QUESTION_ID_NAMESPACE = UUID("6f1d0c52-8b0e-4c0b-9a57-3d2f4e7b91a6")

PackId = Literal[
    "affection",
    "this-or-that",
    "apart",
    "big-things",
    "long-together",
    "parents",
    "show-me",
    "anniversary",
]


def split_choices(cell: str | None) -> list[str] | None:
    return cell.split("|") if cell else None


class ContentEntry(BaseModel):
    # Unique across the English files, and never changed or reused.
    key: str
    text: str
    choices: Annotated[list[str] | None, BeforeValidator(split_choices)] = None


class BankEntry(ContentEntry):
    category: QuestionCategory


class PackEntry(ContentEntry):
    key: PackId


class PackQuestionEntry(ContentEntry):
    pack: PackId


class Translation(ContentEntry):
    # Identifies the English wording that was translated. tests/content checks it.
    source_digest: str


EntryT = TypeVar("EntryT", bound=ContentEntry)


def read_entries(file_name: str, model: type[EntryT]) -> list[EntryT]:
    with (CONTENT_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        rows = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        return [model.model_validate(row) for row in rows]


@cache
def compute_content_digest() -> str:
    """Return a value that changes with the wording of any question, pack or translation."""
    paths = sorted(CONTENT_DIRECTORY.rglob("*.tsv"))
    return sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:8]


def derive_question_id(key: str) -> UUID:
    return uuid5(QUESTION_ID_NAMESPACE, key)


@cache
def read_translations(locale: Locale) -> dict[str, Translation]:
    """Return the translations by key. The source locale has none."""
    if locale == SOURCE_LOCALE:
        return {}
    return {entry.key: entry for entry in read_entries(f"translations/{locale}.tsv", Translation)}


def translate_entry(entry: ContentEntry, locale: Locale) -> ContentEntry:
    return read_translations(locale).get(entry.key, entry)
