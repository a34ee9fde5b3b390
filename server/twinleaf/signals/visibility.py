from twinleaf.records.schemas import RecordRow, Viewer


def redact_signal(row: RecordRow, viewer: Viewer) -> RecordRow:
    """`seen_at` is hidden from the sender: there are no read receipts."""
    if row["author_id"] == viewer.user_id:
        return {**row, "seen_at": None}
    return row
