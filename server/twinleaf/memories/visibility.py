from twinleaf.records.schemas import RecordRow, Viewer

SEALED_VALUES: RecordRow = {
    "note": None,
    "photo_keys": [],
    "lat": None,
    "lng": None,
    "place_name": None,
}


def redact_memory(row: RecordRow, viewer: Viewer) -> RecordRow:
    """A capsule is sealed for both partners, its author included, until `opens_at`."""
    # opened_at decides when this host's clock is behind the host that ran the job.
    is_sealed = row["is_capsule"] and row["opened_at"] is None and viewer.now < row["opens_at"]
    if is_sealed:
        return {**row, **SEALED_VALUES, "is_sealed": True}
    return {**row, "is_sealed": False}
