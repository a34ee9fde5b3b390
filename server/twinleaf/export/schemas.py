from datetime import datetime
from uuid import UUID

from twinleaf.couples.schemas import CoupleRead
from twinleaf.questions.schemas import DailyQuestionRead
from twinleaf.sync.schemas import RecordCollections
from twinleaf.users.schemas import MemberRead


class ExportedUser(MemberRead):
    """The viewer's account, without the fields by which a phone notices a restore."""

    email: str
    couple_id: UUID | None
    has_password: bool
    created_at: datetime


class DataExport(RecordCollections):
    """Everything that the viewer may see."""

    exported_at: datetime
    user: ExportedUser
    couple: CoupleRead
    members: list[MemberRead]
    # The daily questions that `answers` refers to.
    daily_questions: list[DailyQuestionRead]
