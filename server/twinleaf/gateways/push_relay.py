"""Posts pushes to the operator's own gorush relay, in the shape that expo-notifications reads."""

import json
import logging
from uuid import UUID

import httpx

from twinleaf.core.push import Platform, PushPayload
from twinleaf.core.settings import Settings

logger = logging.getLogger(__name__)

GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2
# Equals PUSH_CHANNEL_ID in the app's services/platform/native/notifications.ts.
ANDROID_CHANNEL_ID = "partner"


class PushDeliveryError(Exception):
    """The relay delivered the push to none of the user's devices."""


class RelayPushGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.is_disabled = settings.PUSH_RELAY_URL is None
        self.client = httpx.AsyncClient(
            base_url=str(settings.PUSH_RELAY_URL or ""),
            # httpx scans its idle connections for each request, which costs more than connecting.
            limits=httpx.Limits(max_keepalive_connections=0),
        )

    async def register(self, token: str, platform: Platform) -> str:
        # gorush stores no devices, so the endpoint id carries all that it needs.
        return f"{platform}:{token}"

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        if self.is_disabled:
            return
        notifications = [
            self.build_notification(endpoint_id, payload) for endpoint_id in payload.endpoint_ids
        ]
        response = await self.client.post("api/push", json={"notifications": notifications})
        if not response.is_success:
            logger.error("Relay returned status=%d for userId=%s", response.status_code, user_id)
            raise PushDeliveryError
        # gorush reports undelivered pushes in a 200. Their `error` text can hold the push token.
        failures = response.json()["logs"]
        for failure in failures:
            logger.warning("Push to platform=%s of userId=%s failed", failure["platform"], user_id)
        # After a partial failure, a retry would repeat the push on the devices that have it.
        if len(failures) >= len(notifications):
            raise PushDeliveryError

    def build_notification(self, endpoint_id: str, payload: PushPayload) -> dict[str, object]:
        platform, _, token = endpoint_id.partition(":")
        if platform == "ios":
            return build_ios_notification(token, payload, self.settings.PUSH_APNS_TOPIC)
        return build_android_notification(token, payload)


def build_ios_notification(token: str, payload: PushPayload, topic: str) -> dict[str, object]:
    return {
        "tokens": [token],
        "platform": GORUSH_PLATFORM_IOS,
        "topic": topic,
        "push_type": "alert",
        "priority": "high",
        "title": payload.title,
        "message": payload.body,
        "sound": "default",
        # expo-notifications passes only the object under `body` to the app.
        "data": {"body": payload.data},
    }


def build_android_notification(token: str, payload: PushPayload) -> dict[str, object]:
    """Return a data message, which expo-notifications displays in every state of the app.

    With a top-level `title`, `message` or `sound`, gorush would send a notification message, and
    with `topic` it would also broadcast to the FCM topic of that name.
    """
    return {
        "tokens": [token],
        "platform": GORUSH_PLATFORM_ANDROID,
        # Doze mode delays a data message of normal priority.
        "android": {"priority": "high"},
        "data": {
            "title": payload.title,
            "message": payload.body,
            "channelId": ANDROID_CHANNEL_ID,
            # FCM data values are strings. expo-notifications parses this one for the app.
            "body": json.dumps(payload.data),
        },
    }
