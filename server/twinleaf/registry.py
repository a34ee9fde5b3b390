"""The one list of record types. It drives sync, export, photo access and the isolation tests."""

from datetime import timedelta

from twinleaf.anniversaries.models import Anniversary
from twinleaf.answers.models import Answer
from twinleaf.answers.visibility import redact_answer
from twinleaf.check_ins.models import CheckIn
from twinleaf.fund.models import Contribution, Fund
from twinleaf.gift_ideas.models import GiftIdea
from twinleaf.gift_ideas.visibility import redact_gift_idea
from twinleaf.gratitudes.models import Gratitude
from twinleaf.memories.visibility import MEMORY_RECORD_TYPE
from twinleaf.plans.models import Plan, PlanStep
from twinleaf.questions.models import CustomQuestion
from twinleaf.records.unseen_items import UnseenItem
from twinleaf.records.visibility import RecordType
from twinleaf.reflections.models import Reflection
from twinleaf.reflections.visibility import redact_reflection
from twinleaf.responses.models import Comment, Reaction
from twinleaf.responses.visibility import redact_response
from twinleaf.seen.visibility import redact_unseen_item
from twinleaf.signals.models import Signal
from twinleaf.signals.visibility import redact_signal
from twinleaf.songs.models import Song
from twinleaf.vision_cards.models import VisionCard
from twinleaf.wish_items.models import WishItem

# Each key is a table name, and a field of sync.schemas.RecordCollections.
RECORD_TYPES = {
    "anniversaries": RecordType(Anniversary),
    "answers": RecordType(Answer, redact_answer),
    "check_ins": RecordType(CheckIn),
    "comments": RecordType(Comment, redact_response),
    "contributions": RecordType(Contribution),
    "custom_questions": RecordType(CustomQuestion),
    "funds": RecordType(Fund),
    "gift_ideas": RecordType(GiftIdea, redact_gift_idea),
    "gratitudes": RecordType(Gratitude),
    "memories": MEMORY_RECORD_TYPE,
    "plan_steps": RecordType(PlanStep),
    "plans": RecordType(Plan),
    "reactions": RecordType(Reaction, redact_response),
    "reflections": RecordType(Reflection, redact_reflection),
    "signals": RecordType(Signal, redact_signal, max_sync_age=timedelta(days=30)),
    "songs": RecordType(Song),
    "unseen_items": RecordType(UnseenItem, redact_unseen_item),
    "vision_cards": RecordType(VisionCard),
    "wish_items": RecordType(WishItem),
}
