from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import func, select

from twinleaf.comments.schemas import CommentCreate, CommentUpdate
from twinleaf.notifications.messages import build_question_target, build_reply_notification
from twinleaf.notifications.service import notify_partner
from twinleaf.records.schemas import RecordCreated, RecordRow
from twinleaf.records.service import delete_record, update_record
from twinleaf.records.writes import CoupleWrite, CoupleWriteDep, PrivateWriteDep
from twinleaf.response_targets.service import create_response, get_open_target
from twinleaf.responses.models import Comment
from twinleaf.responses.service import HiddenResponseDeletion, begin_response_change

router = APIRouter(prefix="/couples/{coupleId}/comments", tags=["comments"])


def build_push_target(body: CommentCreate, target: RecordRow) -> dict[str, str]:
    ids = {
        "commentId": str(body.id),
        "targetCollection": body.target_collection,
        "targetId": str(body.target_id),
    }
    if body.target_collection == "answers":
        ids |= build_question_target(target["question_id"], target["question_date"])
    return ids


async def count_partner_comments(write: CoupleWrite, target_id: UUID) -> int:
    result = await write.session.execute(
        select(func.count()).where(
            Comment.couple_id == write.member.couple_id,
            Comment.target_id == target_id,
            Comment.author_id == write.member.partner_id,
        )
    )
    return result.scalar_one()


@router.post("", status_code=201)
async def create_comment(body: CommentCreate, write: CoupleWriteDep) -> RecordCreated:
    target = await get_open_target(write, body)
    push_target = build_push_target(body, target)
    reply_count = await count_partner_comments(write, body.target_id)
    await notify_partner(write, build_reply_notification(write.member, push_target, reply_count))
    return await create_response(write, Comment, body, target)


@router.patch("/{id}", status_code=204)
async def update_comment(id: UUID, body: CommentUpdate, write: PrivateWriteDep) -> None:
    await update_record(write, await begin_response_change(write, Comment, id), body)


@router.delete("/{id}", status_code=204, dependencies=[Depends(HiddenResponseDeletion(Comment))])
async def delete_comment(id: UUID, write: PrivateWriteDep) -> None:
    await delete_record(write, await begin_response_change(write, Comment, id))
