from twinleaf.records.schemas import RecordRow, Viewer


def redact_gift_idea(row: RecordRow, viewer: Viewer) -> RecordRow | None:
    """A gift idea exists only for its author."""
    return row if row["author_id"] == viewer.user_id else None
