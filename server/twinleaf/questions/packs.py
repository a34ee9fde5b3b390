"""Packs are served from their data files. Asking a question stores it as a custom question."""

from functools import cache
from uuid import UUID

from twinleaf.core.locales import Locale
from twinleaf.questions.content import (
    PackEntry,
    PackQuestionEntry,
    derive_question_id,
    read_entries,
    translate_entry,
)
from twinleaf.questions.schemas import PackQuestionRead, QuestionPackRead


def read_pack_file() -> list[PackEntry]:
    return read_entries("packs.tsv", PackEntry)


def read_pack_question_file() -> list[PackQuestionEntry]:
    return read_entries("pack_questions.tsv", PackQuestionEntry)


def build_pack_question(entry: PackQuestionEntry, locale: Locale) -> PackQuestionRead:
    wording = translate_entry(entry, locale)
    return PackQuestionRead(
        id=derive_question_id(entry.key), text=wording.text, choices=wording.choices
    )


@cache
def load_packs(locale: Locale) -> list[QuestionPackRead]:
    entries = read_pack_question_file()
    return [
        QuestionPackRead(
            id=pack.key,
            title=translate_entry(pack, locale).text,
            questions=[
                build_pack_question(entry, locale) for entry in entries if entry.pack == pack.key
            ],
        )
        for pack in read_pack_file()
    ]


def find_pack_question(question_id: UUID, locale: Locale) -> PackQuestionRead | None:
    questions = (question for pack in load_packs(locale) for question in pack.questions)
    return next((question for question in questions if question.id == question_id), None)
