from twinleaf.core.updates import RecordUpdate
from twinleaf.responses.models import ReactionKind
from twinleaf.responses.schemas import ResponseCreate, ResponseRead


class ReactionCreate(ResponseCreate):
    kind: ReactionKind


class ReactionUpdate(RecordUpdate):
    kind: ReactionKind


class ReactionRead(ResponseRead):
    kind: ReactionKind
