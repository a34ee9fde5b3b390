"""Reads the user-facing text that the content tests check."""

import ast
import inspect
import json
from pathlib import Path

from twinleaf.notifications import messages
from twinleaf.questions.bank import read_bank_file

REPOSITORY_ROOT = Path(__file__).parents[3]
REFLECTION_PROMPTS_PATH = REPOSITORY_ROOT / "constants" / "reflection-prompts.json"
DAILY_REMINDER_PATH = REPOSITORY_ROOT / "constants" / "daily-reminder-text.json"


def read_question_texts():
    return [entry.text for entry in read_bank_file()]


def read_reflection_prompts():
    return json.loads(REFLECTION_PROMPTS_PATH.read_text(encoding="utf-8"))


def read_daily_reminder_texts():
    return json.loads(DAILY_REMINDER_PATH.read_text(encoding="utf-8")).values()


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
