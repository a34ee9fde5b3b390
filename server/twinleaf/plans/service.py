from sqlalchemy import select

from twinleaf.plans.models import Plan, PlanStep
from twinleaf.records.service import delete_record
from twinleaf.records.writes import CoupleWrite


async def delete_steps(write: CoupleWrite, plan: Plan) -> None:
    steps = await write.session.scalars(
        select(PlanStep).filter_by(couple_id=plan.couple_id, plan_id=plan.id)
    )
    for step in steps.all():
        await delete_record(write, step)
