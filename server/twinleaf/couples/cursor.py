"""The sync cursor. No field may depend on a write that its holder cannot see."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

Version = Annotated[int, Field(ge=0, le=2**62)]


class SyncCursor(BaseModel, frozen=True):
    """A new field needs a default that is right for the cursors that phones already hold."""

    # The holder's latest checkpoint in the snapshot of the last page.
    checkpoint_id: UUID | None
    has_more: bool
    # The last delivered version of the couple's records, and of the holder's private changes.
    shared_version: Version
    private_version: Version
    # The holder's latest private version when the full sync began.
    initial_private_version: Version

    def is_current(self, checkpoint_id: UUID | None) -> bool:
        return not self.has_more and self.checkpoint_id == checkpoint_id


def encode_cursor(cursor: SyncCursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str | None) -> SyncCursor | None:
    """Return None if `text` is absent or malformed, or has the format of release 0.1.0."""
    try:
        return SyncCursor.model_validate_json(urlsafe_b64decode(text or ""))
    except ValueError:
        return None
