from pydantic import Field

from twinleaf.core.schemas import ResponseModel


class RestoreNoticeRead(ResponseModel):
    """What a user is told after the server was restored from a backup."""

    partner_name: str | None = Field(description="null unless the caller's couple is suspended.")
    unshared_reflection_count: int = Field(
        description="The caller's reflections that the restore made private again."
    )
