from uuid import UUID

from twinleaf.gift_ideas.models import GiftIdea
from twinleaf.records.service import build_not_found_error, get_record
from twinleaf.records.writes import CoupleWrite


async def get_own_gift_idea(write: CoupleWrite, gift_idea_id: UUID) -> GiftIdea:
    """Raise 404 instead of 403 for the partner's gift idea, to hide that it exists."""
    gift_idea = await get_record(write, GiftIdea, gift_idea_id)
    if gift_idea.author_id != write.member.user_id:
        raise build_not_found_error(GiftIdea, gift_idea_id)
    return gift_idea
