"""Posts pushes to the operator's own gorush relay."""

import json
from uuid import UUID

import httpx

from twinleaf.gateways.push import Platform, PushPayload
from twinleaf.settings import Settings

GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2


class RelayPushGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.client = httpx.AsyncClient(base_url=str(settings.PUSH_RELAY_URL or ""), timeout=5)

    async def register(self, token: str, platform: Platform) -> str:
        # gorush stores no devices, so the endpoint id carries all that it needs.
        return f"{platform}:{token}"

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        if self.settings.PUSH_RELAY_URL is None:
            return
        notifications = [
            self.build_notification(endpoint_id, payload) for endpoint_id in payload.endpoint_ids
        ]
        response = await self.client.post("api/push", json={"notifications": notifications})
        response.raise_for_status()

    def build_notification(self, endpoint_id: str, payload: PushPayload) -> dict[str, object]:
        platform, _, token = endpoint_id.partition(":")
        if platform == "ios":
            return {
                "tokens": [token],
                "platform": GORUSH_PLATFORM_IOS,
                "topic": self.settings.PUSH_APNS_TOPIC,
                "title": payload.title,
                "message": payload.body,
                "sound": "default",
                "data": {"body": payload.data},
            }
        return {
            "tokens": [token],
            "platform": GORUSH_PLATFORM_ANDROID,
            "android": {"priority": "high"},
            "data": {
                "title": payload.title,
                "message": payload.body,
                "body": json.dumps(payload.data),
            },
        }
