from datetime import datetime

from twinleaf.couples.schemas import CoupleRead
from twinleaf.questions.schemas import DailyQuestionRead
from twinleaf.sync.schemas import RecordCollections
from twinleaf.users.schemas import MemberRead, UserRead


class DataExport(RecordCollections):
    """Everything that the viewer may see."""

    exported_at: datetime
    user: UserRead
    couple: CoupleRead
    members: list[MemberRead]
    # The daily questions that `answers` refers to.
    daily_questions: list[DailyQuestionRead]
