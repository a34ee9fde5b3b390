from datetime import UTC, datetime, timedelta

import pytest


@pytest.mark.parametrize("path", ["/me", "/unknown"])
async def test_response_has_the_time_of_the_server(ann, clock, path):
    now = datetime(2027, 2, 1, 8, 30, tzinfo=UTC)
    clock.set_time(now)

    response = await ann.send_request("GET", path)

    server_time = datetime.fromisoformat(response.headers["Twinleaf-Server-Time"])
    assert now <= server_time < now + timedelta(minutes=1)
