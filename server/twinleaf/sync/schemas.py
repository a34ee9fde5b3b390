from typing import Self
from uuid import UUID

from pydantic import Field

from twinleaf.anniversaries.schemas import AnniversaryRead
from twinleaf.answers.schemas import AnswerRead
from twinleaf.check_ins.schemas import CheckInRead
from twinleaf.comments.schemas import CommentRead
from twinleaf.core.schemas import ResponseModel
from twinleaf.couples.schemas import CoupleRead
from twinleaf.custom_questions.schemas import CustomQuestionRead
from twinleaf.fund.schemas import ContributionRead, FundRead
from twinleaf.gift_ideas.schemas import GiftIdeaRead
from twinleaf.gratitudes.schemas import GratitudeRead
from twinleaf.memories.schemas import MemoryRead
from twinleaf.photos.schemas import PhotoPreview
from twinleaf.plans.schemas import PlanRead, PlanStepRead
from twinleaf.questions.content import compute_content_digest
from twinleaf.reactions.schemas import ReactionRead
from twinleaf.records.schemas import RecordRow
from twinleaf.reflections.schemas import ReflectionRead
from twinleaf.seen.schemas import UnseenItemRead
from twinleaf.signals.schemas import SignalRead
from twinleaf.songs.schemas import SongRead
from twinleaf.users.schemas import MemberRead
from twinleaf.vision_cards.schemas import VisionCardRead
from twinleaf.wish_items.schemas import WishItemRead


class RecordCollections(ResponseModel):
    """One field per entry of RECORD_TYPES."""

    anniversaries: list[AnniversaryRead] = Field(default_factory=list)
    answers: list[AnswerRead] = Field(default_factory=list)
    check_ins: list[CheckInRead] = Field(default_factory=list)
    comments: list[CommentRead] = Field(default_factory=list)
    contributions: list[ContributionRead] = Field(default_factory=list)
    custom_questions: list[CustomQuestionRead] = Field(default_factory=list)
    funds: list[FundRead] = Field(default_factory=list)
    gift_ideas: list[GiftIdeaRead] = Field(default_factory=list)
    gratitudes: list[GratitudeRead] = Field(default_factory=list)
    memories: list[MemoryRead] = Field(default_factory=list)
    plan_steps: list[PlanStepRead] = Field(default_factory=list)
    plans: list[PlanRead] = Field(default_factory=list)
    reactions: list[ReactionRead] = Field(default_factory=list)
    reflections: list[ReflectionRead] = Field(default_factory=list)
    signals: list[SignalRead] = Field(default_factory=list)
    songs: list[SongRead] = Field(default_factory=list)
    unseen_items: list[UnseenItemRead] = Field(default_factory=list)
    vision_cards: list[VisionCardRead] = Field(default_factory=list)
    wish_items: list[WishItemRead] = Field(default_factory=list)

    def attach_records(self, rows_by_table: dict[str, list[RecordRow]]) -> Self:
        """Return a copy with these rows. They come from typed columns and are not validated."""
        return self.model_copy(update=rows_by_table)


class TombstoneRead(ResponseModel):
    collection: str
    id: UUID


class SyncPage(RecordCollections):
    """Changes after a cursor. `null` and `[]` mean unchanged. Apply tombstones before records."""

    cursor: str
    has_more: bool = False
    is_full_sync: bool = False
    is_rolled_back: bool = Field(
        default=False, description="The server has lost writes that `since` includes."
    )
    history_cursor: str | None = Field(
        default=None,
        description="Set if this page holds only the newest records. `cursor` then leads to later "
        "changes, and this one to every record.",
    )
    partial_collections: list[str] = Field(
        default_factory=list,
        description="The collections that have older records behind `historyCursor`. Each record "
        "of this page comes with all its comments and reactions.",
    )
    couple_id: UUID
    couple: CoupleRead | None = None
    members: list[MemberRead] = Field(default_factory=list)
    tombstones: list[TombstoneRead] = Field(default_factory=list)
    photo_previews: list[PhotoPreview] = Field(
        default_factory=list, description="For the photos of `couple` and of this page's records."
    )
    questions_digest: str = Field(
        default_factory=compute_content_digest,
        description="When it changes, cached daily questions and packs are outdated.",
    )
    progress: float = Field(default=1, description="The share of all versions up to `cursor`.")
