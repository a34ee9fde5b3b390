"""A new column of answers or memories fails here until it is listed as visible or as hidden."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from twinleaf.answers.models import Answer
from twinleaf.answers.visibility import REVEALED_COLUMNS, UNREVEALED_COLUMNS, redact_answer
from twinleaf.memories.models import Memory
from twinleaf.memories.visibility import SEALED_CAPSULE_COLUMNS, redact_memory
from twinleaf.records.schemas import Viewer

VIEWER = Viewer(uuid4(), datetime(2027, 1, 8, tzinfo=UTC))


@pytest.mark.parametrize(
    ("model", "visible_columns", "hidden_columns"),
    [
        pytest.param(
            Answer,
            UNREVEALED_COLUMNS,
            {"text", "photo_key", "choice_index", "reveal_seen_at", "version"},
            id="unrevealed_answer",
        ),
        pytest.param(Answer, REVEALED_COLUMNS, {"reveal_seen_at", "version"}, id="revealed_answer"),
        pytest.param(
            Memory,
            SEALED_CAPSULE_COLUMNS,
            {"note", "photo_keys", "lat", "lng", "place_name", "opened_at", "version"},
            id="sealed_capsule",
        ),
    ],
)
def test_every_column_is_either_visible_or_hidden(model, visible_columns, hidden_columns):
    assert sorted([*visible_columns, *hidden_columns]) == sorted(model.__table__.columns.keys())


@pytest.mark.parametrize("revealed_at", [None, VIEWER.now])
def test_unlisted_column_of_the_partners_answer_is_hidden(revealed_at):
    row = {"author_id": uuid4(), "revealed_at": revealed_at, "new_column": "secret"}

    assert redact_answer(row, VIEWER)["new_column"] is None


def test_unlisted_column_of_a_sealed_capsule_is_hidden():
    opens_at = VIEWER.now + timedelta(days=1)
    row = {"is_capsule": True, "opens_at": opens_at, "opened_at": None, "new_column": "secret"}

    assert redact_memory(row, VIEWER)["new_column"] is None
