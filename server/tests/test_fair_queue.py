import asyncio
from contextlib import suppress
from uuid import uuid4

import pytest

from twinleaf.core.errors import ApiError
from twinleaf.core.fair_queue import FairQueue

ANN_ID, CAT_ID = uuid4(), uuid4()


@pytest.fixture
def queue():
    return FairQueue("test", max_requests_per_user=1)


def test_request_over_the_limit_is_refused(queue):
    with queue.admit_request(ANN_ID), pytest.raises(ApiError) as error, queue.admit_request(ANN_ID):
        pass

    assert error.value.status_code == 429


def test_each_user_has_a_separate_limit(queue):
    with queue.admit_request(ANN_ID), queue.admit_request(CAT_ID):
        assert queue.request_counts == {ANN_ID: 1, CAT_ID: 1}


def test_failed_request_is_no_longer_counted(queue):
    with suppress(OSError), queue.admit_request(ANN_ID):
        raise OSError

    assert list(queue.request_counts) == []


async def test_user_waits_for_only_one_of_another_users_requests(queue):
    served_user_ids = []

    async def serve_user(user_id):
        async with queue.acquire_slot(user_id):
            await asyncio.sleep(0)
            served_user_ids.append(user_id)

    await asyncio.gather(*map(serve_user, [ANN_ID, ANN_ID, ANN_ID, CAT_ID]))

    assert served_user_ids == [ANN_ID, CAT_ID, ANN_ID, ANN_ID]
