"""Reads the user-facing text that the content tests check."""

import ast
import inspect
import re
from pathlib import Path

from twinleaf.notifications import messages
from twinleaf.questions.bank import read_bank_file
from twinleaf.questions.packs import read_pack_file, read_pack_question_file

REPOSITORY_ROOT = Path(__file__).parents[3]
CATALOG_PATH = REPOSITORY_ROOT / "constants" / "locales" / "en.po"


def read_question_texts():
    return [entry.text for entry in read_bank_file()]


def read_pack_question_texts():
    return [entry.text for entry in read_pack_question_file()]


def read_source_entries():
    return [*read_bank_file(), *read_pack_file(), *read_pack_question_file()]


def list_entry_texts(entry):
    return [entry.text, *(entry.choices or [])]


def read_source_texts():
    """Return every English question, choice and pack title."""
    return [text for entry in read_source_entries() for text in list_entry_texts(entry)]


def read_reflection_prompts():
    catalog = CATALOG_PATH.read_text(encoding="utf-8")
    return re.findall(r'^#: constants/reflection-prompts\.ts\nmsgid "(.+)"$', catalog, re.MULTILINE)


def read_local_notification_texts():
    """Return the app's messages that have the context `notification`."""
    catalog = CATALOG_PATH.read_text(encoding="utf-8")
    return re.findall(r'^msgctxt "notification"\nmsgid "(.+)"$', catalog, re.MULTILINE)


def read_notification_texts():
    """Return every string literal of `messages` except docstrings, so new text is included."""
    nodes = list(ast.walk(ast.parse(inspect.getsource(messages))))
    docstring_nodes = {node.value for node in nodes if isinstance(node, ast.Expr)}
    return [
        node.value
        for node in nodes
        if isinstance(node, ast.Constant)
        and isinstance(node.value, str)
        and node not in docstring_nodes
    ]
