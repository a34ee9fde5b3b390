from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class SyncCursor:
    sync_epoch: UUID
    version: int


def encode_cursor(cursor: SyncCursor) -> str:
    return f"{cursor.sync_epoch.hex}.{cursor.version}"


def get_synced_version(since: str | None, latest_cursor: SyncCursor) -> int:
    """Return the version that `since` names, or 0 if the client needs a full sync."""
    sync_epoch, _, version = (since or "").partition(".")
    if sync_epoch != latest_cursor.sync_epoch.hex or not version.isdecimal():
        return 0
    return int(version) if int(version) <= latest_cursor.version else 0
