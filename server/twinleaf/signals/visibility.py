from twinleaf.records.schemas import RecordRow, Viewer


def redact_signal(row: RecordRow, viewer: Viewer) -> RecordRow:
    """`seen_at` is hidden from the sender: there are no read receipts."""
    seen_at = None if row["author_id"] == viewer.user_id else row["seen_at"]
    return {**row, "sent_at": row["created_at"], "seen_at": seen_at}
