import pytest
from websockets import ConnectionClosed

from twinleaf.core import subscriptions


@pytest.fixture(autouse=True)
def limit_of_one(monkeypatch):
    monkeypatch.setattr(subscriptions, "MAX_SOCKETS_PER_USER", 1)


async def test_socket_past_the_limit_is_closed(ann, second_worker):
    async with second_worker.open_socket(ann):
        with pytest.raises(ConnectionClosed, match="1008"):
            async with second_worker.open_socket(ann):
                pass


async def test_limit_does_not_apply_to_the_partner(ann, ben, second_worker):
    async with second_worker.open_socket(ann), second_worker.open_socket(ben) as websocket:
        await ann.create_record("gratitudes", text="Thanks")

        assert await second_worker.drain_events(websocket, ben) == [{"type": "records_changed"}]
