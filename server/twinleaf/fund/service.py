from sqlalchemy import select

from twinleaf.core.errors import ApiError
from twinleaf.fund.models import Contribution, Fund
from twinleaf.records.service import delete_record
from twinleaf.records.writes import CoupleWrite


async def delete_contributions(write: CoupleWrite, fund: Fund) -> None:
    """Delete the contributions of `fund`, or raise 409 if any is the partner's."""
    contributions = await write.session.scalars(
        select(Contribution).filter_by(couple_id=fund.couple_id, fund_id=fund.id)
    )
    for contribution in contributions.all():
        if contribution.author_id != write.member.user_id:
            raise ApiError(409, "fund_in_use", f"id={fund.id} has contributions of the partner")
        await delete_record(write, contribution)
