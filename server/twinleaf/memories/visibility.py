from twinleaf.memories.models import Memory
from twinleaf.records.schemas import RecordRow, Viewer
from twinleaf.records.visibility import RecordType, keep_columns

# What either partner may see of a sealed capsule.
SEALED_CAPSULE_COLUMNS = frozenset(
    {
        "id",
        "couple_id",
        "author_id",
        "created_at",
        "updated_at",
        "title",
        "happened_on",
        "is_capsule",
        "opens_at",
    }
)


def redact_memory(row: RecordRow, viewer: Viewer) -> RecordRow:
    """A capsule is sealed for both partners, its author included, until `opens_at`."""
    # opened_at decides when this host's clock is behind the host that ran the job.
    is_sealed = row["is_capsule"] and row["opened_at"] is None and viewer.now < row["opens_at"]
    if is_sealed:
        return {**keep_columns(row, SEALED_CAPSULE_COLUMNS), "photo_keys": [], "is_sealed": True}
    row["is_sealed"] = False
    return row


MEMORY_RECORD_TYPE = RecordType(Memory, redact_memory, hidden_photo_error_code="capsule_sealed")
