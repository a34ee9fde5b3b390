from twinleaf.records.schemas import RecordRow, Viewer


def redact_reflection(row: RecordRow, viewer: Viewer) -> RecordRow | None:
    """A reflection exists only for its author until it is shared."""
    return row if row["shared"] or row["author_id"] == viewer.user_id else None
