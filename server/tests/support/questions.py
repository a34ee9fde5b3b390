async def post_answer(user, question, text="An answer", **fields):
    """Return the response to an answer that may be refused."""
    reference = {key: question[key] for key in ("questionId", "questionDate")}
    return await user.post_record("answers", text=text, **reference, **fields)


async def post_answer_action(user, answer_id, action):
    return await user.send_request("POST", f"{user.couple_path}/answers/{answer_id}/{action}")


async def get_synced_answer(viewer, answer_id):
    answers = (await viewer.get_sync_page())["answers"]
    return next(answer for answer in answers if answer["id"] == answer_id)


async def get_answer_texts(viewer, since=None):
    """Return the answer texts that `viewer` can sync, keyed by the author's id."""
    page = await viewer.get_sync_page(since)
    return {answer["userId"]: answer["text"] for answer in page["answers"]}


async def list_questions(user, from_date="1900-01-01", to_date="2199-01-01"):
    date_range = {"fromDate": str(from_date), "toDate": str(to_date)}
    return await user.call_api("GET", "/daily-questions", params=date_range)


async def get_question(user, question_date):
    [question] = await list_questions(user, question_date, question_date)
    return question


async def ask_question(user, **fields):
    """Create a custom question, and return the fields with which an answer names it."""
    question_id = await user.create_record("custom-questions", text="Where to?", **fields)
    question_date = (await user.get_todays_question())["questionDate"]
    return {"questionId": question_id, "questionDate": question_date}
