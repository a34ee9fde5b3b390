from sqlalchemy import ColumnElement, and_, or_, select

from twinleaf.answers.models import Answer
from twinleaf.auth.sessions import Member
from twinleaf.photos.models import Photo


def match_counted_photos(member: Member) -> ColumnElement[bool]:
    """Match the photos that count towards the quota for `member`.

    The partner's unattached uploads and hidden answers do not, or usage would disclose them.
    """
    hidden_keys = select(Answer.photo_key).where(
        Answer.couple_id == member.couple_id,
        Answer.revealed_at.is_(None),
        Answer.photo_key.is_not(None),
    )
    is_disclosed = and_(Photo.parent_id.is_not(None), Photo.key.not_in(hidden_keys))
    return and_(
        Photo.couple_id == member.couple_id,
        Photo.uploader_id.is_not(None),
        or_(Photo.uploader_id == member.user_id, is_disclosed),
    )
