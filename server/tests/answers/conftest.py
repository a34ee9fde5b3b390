import pytest

from tests.support.leaks import create_path_parameters


@pytest.fixture
async def question(ann):
    return await ann.get_todays_question()


@pytest.fixture
async def ann_answer_id(ann, question):
    return await ann.answer_question(question, "The ferry")


@pytest.fixture
async def ben_answer_id(ben, question, ann_answer_id):
    """The second answer, which reveals both."""
    return await ben.answer_question(question, "The candle")


@pytest.fixture
async def path_parameters(ann):
    return await create_path_parameters(ann)
