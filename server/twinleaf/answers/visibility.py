from twinleaf.records.schemas import RecordRow, Viewer


def redact_answer(row: RecordRow, viewer: Viewer) -> RecordRow:
    """The partner's text is hidden until both have answered, and `reveal_seen_at` always."""
    if row["author_id"] == viewer.user_id:
        return row
    text = row["text"] if row["revealed_at"] is not None else None
    return {**row, "text": text, "reveal_seen_at": None}
