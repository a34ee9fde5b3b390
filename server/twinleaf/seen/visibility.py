from twinleaf.records.schemas import RecordRow, Viewer


def redact_unseen_item(row: RecordRow, viewer: Viewer) -> RecordRow | None:
    """There are no read receipts."""
    return row if row["author_id"] == viewer.user_id else None
