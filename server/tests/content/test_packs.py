from typing import get_args

import pytest

from twinleaf.core.locales import Locale
from twinleaf.custom_questions.schemas import CustomQuestionCreate
from twinleaf.questions.packs import load_packs


@pytest.mark.parametrize("locale", get_args(Locale))
def test_every_pack_question_is_a_valid_custom_question(locale):
    bodies = [question.model_dump() for pack in load_packs(locale) for question in pack.questions]

    validated_bodies = [
        CustomQuestionCreate.model_validate(body).model_dump(exclude_unset=True) for body in bodies
    ]

    assert validated_bodies == bodies
