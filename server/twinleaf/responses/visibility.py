from twinleaf.records.schemas import RecordRow, Viewer


def redact_response(row: RecordRow, viewer: Viewer) -> RecordRow | None:
    """A response exists for whoever can see its target."""
    is_hidden = row["is_target_private"] and row["target_author_id"] != viewer.user_id
    return None if is_hidden else row
