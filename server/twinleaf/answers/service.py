from uuid import UUID

from sqlalchemy import select

from twinleaf.answers.models import Answer, QuestionReminder
from twinleaf.answers.schemas import AnswerCreate
from twinleaf.core.clock import get_local_date
from twinleaf.core.errors import ApiError
from twinleaf.notifications.messages import QuestionNotificationKind, build_question_notification
from twinleaf.notifications.service import notify_partner
from twinleaf.questions.models import CustomQuestion
from twinleaf.questions.schedule import load_calendar, load_schedule
from twinleaf.records.schemas import RecordCreated
from twinleaf.records.service import create_record, get_created_at, get_own_record, get_record
from twinleaf.records.unseen_items import announce_record
from twinleaf.records.writes import CoupleWrite


async def submit_answer(write: CoupleWrite, body: AnswerCreate) -> RecordCreated:
    partner_answer = await find_partner_answer(write, body)
    # A question that the partner answered stays answerable, also after a time zone change.
    if partner_answer is None:
        await require_answerable_question(write, body)
    else:
        partner_answer.revealed_at = write.now
        partner_answer.version = write.version
        await announce_record(write, write.member.partner_id, Answer, partner_answer.id)
        await announce_record(write, write.member.user_id, Answer, body.id)

    await validate_answer_content(write, body)

    member = write.member
    reminder = await write.session.get(
        QuestionReminder, (member.couple_id, body.question_date, body.question_id, member.user_id)
    )
    await notify_partner_of_question(write, "reveal" if partner_answer else "your_turn", body)
    return await create_record(
        write,
        Answer,
        body,
        answered_on=get_local_date(get_created_at(write, body), member.time_zone),
        revealed_at=write.now if partner_answer else None,
        reminded_at=reminder.sent_at if reminder else None,
    )


async def validate_answer_content(write: CoupleWrite, answer: Answer | AnswerCreate) -> None:
    if answer.choice_index is not None:
        await validate_choice_index(write, answer.question_id, answer.choice_index)
    elif answer.text is None and answer.photo_key is None:
        raise ApiError(422, "invalid_request", "One of text, photoKey and choiceIndex is required")


async def validate_choice_index(write: CoupleWrite, question_id: UUID, choice_index: int) -> None:
    question = await write.session.get(CustomQuestion, (write.member.couple_id, question_id))
    choice_count = len(question.choices) if question and question.choices else 0
    if choice_index >= choice_count:
        message = f"choiceIndex={choice_index} is not among the question's {choice_count} choices"
        raise ApiError(422, "invalid_request", message)


async def find_partner_answer(write: CoupleWrite, body: AnswerCreate) -> Answer | None:
    """Return the partner's answer to the same question. Raise 409 if the caller has one."""
    answers = await write.session.scalars(
        select(Answer).where(
            Answer.couple_id == write.member.couple_id,
            Answer.question_date == body.question_date,
            Answer.question_id == body.question_id,
        )
    )
    answers_by_author_id = {answer.author_id: answer for answer in answers}
    if write.member.user_id in answers_by_author_id:
        message = f"questionId={body.question_id} already has an answer from the caller"
        raise ApiError(409, "already_answered", message)
    return answers_by_author_id.get(write.member.partner_id)


async def require_answerable_question(write: CoupleWrite, body: AnswerCreate) -> None:
    couple_id, question_date = write.member.couple_id, body.question_date
    custom_question = await write.session.get(CustomQuestion, (couple_id, body.question_id))
    if custom_question is not None and custom_question.question_date == question_date:
        return
    calendar = await load_calendar(write.session, couple_id)
    if calendar.created_on <= question_date <= calendar.get_last_answerable_date(write.now):
        [question] = await load_schedule(write.session, calendar, question_date, question_date)
        if question.question_id == body.question_id:
            return
    message = f"questionId={body.question_id} is not open on questionDate={question_date}"
    raise ApiError(422, "question_unavailable", message)


async def get_unlocked_answer(write: CoupleWrite, answer_id: UUID) -> Answer:
    answer = await get_own_record(write, Answer, answer_id)
    if answer.revealed_at is not None:
        raise ApiError(409, "answer_locked", f"id={answer_id} is revealed and cannot change")
    return answer


async def get_revealed_answer(write: CoupleWrite, answer_id: UUID) -> Answer:
    answer = await get_record(write, Answer, answer_id)
    if answer.revealed_at is None:
        raise ApiError(409, "not_revealed", f"answerId={answer_id} is not revealed yet")
    return answer


async def remind_partner_once(write: CoupleWrite, answer: Answer) -> None:
    if answer.reminded_at is not None or answer.revealed_at is not None:
        return
    answer.reminded_at = write.now
    answer.version = write.version
    write.session.add(
        QuestionReminder(
            couple_id=answer.couple_id,
            question_date=answer.question_date,
            question_id=answer.question_id,
            sender_id=answer.author_id,
            sent_at=write.now,
        )
    )
    await notify_partner_of_question(write, "reminder", answer)


async def notify_partner_of_question(
    write: CoupleWrite, kind: QuestionNotificationKind, answer: Answer | AnswerCreate
) -> None:
    await notify_partner(
        write,
        build_question_notification(kind, write.member, answer.question_id, answer.question_date),
    )
