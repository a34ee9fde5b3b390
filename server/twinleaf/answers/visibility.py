from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.records.visibility import keep_columns

# What the partner may see. The author sees every column.
UNREVEALED_COLUMNS = frozenset(
    {
        "id",
        "couple_id",
        "author_id",
        "created_at",
        "question_id",
        "question_date",
        "answered_on",
        "revealed_at",
        "reminded_at",
    }
)
REVEALED_COLUMNS = UNREVEALED_COLUMNS | {"text", "photo_key", "choice_index"}


def redact_answer(row: RecordRow, viewer: Viewer) -> RecordRow:
    """The content of the partner's answer is hidden until both have answered."""
    if row["author_id"] == viewer.user_id:
        return row
    return keep_columns(row, UNREVEALED_COLUMNS if row["revealed_at"] is None else REVEALED_COLUMNS)
