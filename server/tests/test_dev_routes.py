import pytest
from httpx import ASGITransport, AsyncClient

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from tests.support.assertions import assert_error

# Only a label in the in-process request: no connection is made.
REMOTE_ADDRESS = "192.0.2.1"


@pytest.fixture(scope="module")
def create_dev_client(settings):
    mailer = FakeMailer()
    mailer.codes_by_email["ann@example.com"] = "123456"
    app = create_dev_app(settings, mailer)

    def build_client(client_address):
        transport = ASGITransport(app, client=(client_address, 0))
        return AsyncClient(transport=transport, base_url="http://localhost")

    return build_client


@pytest.mark.parametrize("client_address", ["127.0.0.1", "::1"])
async def test_loopback_client_reads_a_sign_in_code(create_dev_client, client_address):
    response = await create_dev_client(client_address).get("/dev/mail?email=ann@example.com")

    assert response.json() == {"code": "123456"}


@pytest.mark.parametrize(
    "route", ["GET /dev/mail", "GET /dev/pushes", "PUT /dev/clock", "POST /dev/jobs"]
)
async def test_remote_client_is_refused(create_dev_client, route):
    response = await create_dev_client(REMOTE_ADDRESS).request(*route.split())

    assert_error(response, 404, "not_found")


async def test_loopback_client_sets_the_clock_without_a_token(create_dev_client):
    body = {"now": "2027-01-08T12:00Z"}

    assert (await create_dev_client("127.0.0.1").put("/dev/clock", json=body)).status_code == 204
