"""Drives the API as its users do. The demo data and the tests share it."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import uuid4

from httpx import AsyncClient, Response

from dev.fakes import FakeMailer

JsonObject = dict[str, Any]


@dataclass
class ApiUser:
    """One signed-in session."""

    client: AsyncClient
    id: str
    email: str
    token: str
    couple_id: str | None = None

    @property
    def couple_path(self) -> str:
        return f"/couples/{self.couple_id}"

    async def send_request(self, method: str, path: str, **options: Any) -> Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def call_api(self, method: str, path: str, **options: Any) -> Any:
        """Return the JSON body of a request that must succeed."""
        response = await self.send_request(method, path, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    async def post_record(self, collection: str, **fields: Any) -> Response:
        body = {"id": str(uuid4()), **fields}
        return await self.send_request("POST", f"{self.couple_path}/{collection}", json=body)

    async def create_record(self, collection: str, **fields: Any) -> str:
        """Return the id of a record whose creation must succeed."""
        response = await self.post_record(collection, **fields)
        assert response.status_code == 201, f"{collection}: {response.status_code} {response.text}"
        return str(response.json()["id"])

    async def patch_record(self, collection: str, record_id: str, **fields: Any) -> Response:
        path = f"{self.couple_path}/{collection}/{record_id}"
        return await self.send_request("PATCH", path, json=fields)

    async def delete_record(self, collection: str, record_id: str) -> Response:
        return await self.send_request("DELETE", f"{self.couple_path}/{collection}/{record_id}")

    async def get_sync_page(self, since: str | None = None) -> JsonObject:
        return dict(await self.call_api("GET", "/sync", params={"since": since} if since else {}))

    async def get_todays_question(self) -> JsonObject:
        return dict((await self.call_api("GET", "/daily-questions"))[0])

    async def answer_question(self, question: JsonObject, text: str, **fields: Any) -> str:
        reference = {key: question[key] for key in ("questionId", "questionDate")}
        return await self.create_record("answers", text=text, **reference, **fields)

    async def upload_photo(self, jpeg: bytes) -> str:
        files = {"file": ("photo.jpg", jpeg, "image/jpeg")}
        return str((await self.call_api("POST", "/media", files=files))["key"])


async def request_code(client: AsyncClient, mailer: FakeMailer, email: str) -> str:
    (await client.post("/auth/request-code", json={"email": email})).raise_for_status()
    return mailer.codes_by_email[email]


async def sign_in_user(client: AsyncClient, mailer: FakeMailer, email: str) -> ApiUser:
    code = await request_code(client, mailer, email)
    response = await client.post("/auth/verify", json={"email": email, "code": code})
    result = response.raise_for_status().json()
    user = result["user"]
    return ApiUser(client, user["id"], email, result["token"], user["coupleId"])


async def pair_users(creator: ApiUser, invitee: ApiUser, start_date: date) -> None:
    invite = await creator.call_api("POST", "/pair/invite")
    body = {"code": invite["code"], "startDate": start_date.isoformat()}
    couple = await invitee.call_api("POST", "/pair/accept", json=body)
    creator.couple_id = invitee.couple_id = couple["id"]
