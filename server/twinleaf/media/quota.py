from sqlalchemy import ColumnElement, and_, func, or_, select, union_all

from twinleaf.answers.models import Answer
from twinleaf.auth.sessions import Member
from twinleaf.memories.models import Memory
from twinleaf.photos.models import Photo


def match_counted_photos(member: Member) -> ColumnElement[bool]:
    """Match the photos that count towards the quota for `member`.

    Usage must not disclose the partner's unattached uploads, hidden answers or sealed capsules.
    """
    answer_keys = select(Answer.photo_key).where(
        Answer.couple_id == member.couple_id,
        Answer.revealed_at.is_(None),
        Answer.photo_key.is_not(None),
    )
    capsule_keys = select(func.unnest(Memory.photo_keys)).where(
        Memory.couple_id == member.couple_id, Memory.is_capsule, Memory.opened_at.is_(None)
    )
    hidden_keys = union_all(answer_keys, capsule_keys)
    is_disclosed = and_(Photo.parent_id.is_not(None), Photo.key.not_in(hidden_keys))
    return and_(
        Photo.couple_id == member.couple_id,
        Photo.uploader_id.is_not(None),
        or_(Photo.uploader_id == member.user_id, is_disclosed),
    )
