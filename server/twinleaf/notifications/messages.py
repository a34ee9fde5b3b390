"""The text of every push. It names the sender at most, and never quotes written content."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Literal
from uuid import UUID

from twinleaf.auth.sessions import Principal
from twinleaf.core.locales import Locale
from twinleaf.core.translations import N_, load_translations

QuestionNotificationKind = Literal["your_turn", "reveal", "custom_question", "reminder"]
SignalNotificationKind = Literal["thinking", "heartbeat"]
RecordNotificationKind = Literal["memory", "gratitude", "reflection"]
NotificationKind = Literal[
    QuestionNotificationKind,
    RecordNotificationKind,
    "reply",
    "signal",
    "check_in",
    "capsule",
    "partner_joined",
]

QUESTION_TEXTS: dict[QuestionNotificationKind, tuple[str, str]] = {
    "your_turn": (N_("Your turn"), N_("{name} has answered. Add yours to open both.")),
    "reveal": (N_("Your answers are open"), N_("{name} has answered too. Come and see.")),
    "custom_question": (N_("A question for you"), N_("{name} would like to ask you something.")),
    "reminder": (N_("Whenever you have a minute"), N_("{name} would love to read your answer.")),
}
SIGNAL_TEXTS: dict[SignalNotificationKind, tuple[str, str]] = {
    "thinking": (N_("Thinking of you"), N_("{name} is thinking of you.")),
    "heartbeat": (N_("A heartbeat for you"), N_("{name} sent a heartbeat. Open it to feel it.")),
}
# Each text stands for a whole burst, so it must be true of one record and of many.
RECORD_TEXTS: dict[RecordNotificationKind, tuple[str, str]] = {
    "memory": (N_("Something to remember"), N_("{name} added to your memories.")),
    "gratitude": (N_("A thank-you"), N_("{name} has something to thank you for.")),
    "reflection": (N_("A reflection"), N_("{name} shared some thoughts with you.")),
}
RECORD_IDLE_TIMEOUTS: dict[RecordNotificationKind, timedelta] = {
    # The memories of an import arrive only as fast as their photos upload.
    "memory": timedelta(hours=1),
    "gratitude": timedelta(minutes=10),
    "reflection": timedelta(minutes=10),
}
REPLY_IDLE_TIMEOUT = timedelta(minutes=5)


@dataclass(frozen=True)
class Burst:
    """Notifications of one kind and `key`, each less than `idle_timeout` after the previous one.

    Only the first is pushed.
    """

    idle_timeout: timedelta
    key: str = ""


@dataclass(frozen=True)
class Notification:
    kind: NotificationKind
    # English messages. `{name}` in `body` stands for `sender_name`.
    title: str
    body: str
    # The ids with which the app opens the matching screen.
    target: dict[str, str]
    burst: Burst | None = None
    sender_name: str | None = None

    def render_text(self, locale: Locale) -> dict[str, str]:
        _ = load_translations(locale).gettext
        name = self.sender_name or _("Your partner")
        return {"title": _(self.title), "body": _(self.body).format(name=name)}


def build_question_target(question_id: UUID, question_date: date) -> dict[str, str]:
    return {"questionId": str(question_id), "questionDate": question_date.isoformat()}


def build_question_notification(
    kind: QuestionNotificationKind, sender: Principal, question_id: UUID, question_date: date
) -> Notification:
    title, body = QUESTION_TEXTS[kind]
    target = build_question_target(question_id, question_date)
    # Withdrawing and resending an answer does not push again.
    burst_key = f"{question_date}:{question_id}"
    burst = Burst(timedelta(days=365), burst_key) if kind == "your_turn" else None
    return Notification(kind, title, body, target, burst, sender_name=sender.display_name)


def build_record_notification(
    kind: RecordNotificationKind, sender: Principal, record_id: UUID
) -> Notification:
    title, body = RECORD_TEXTS[kind]
    target = {f"{kind}Id": str(record_id)}
    burst = Burst(RECORD_IDLE_TIMEOUTS[kind])
    return Notification(kind, title, body, target, burst, sender_name=sender.display_name)


def build_reply_notification(
    sender: Principal, target: dict[str, str], recipient_reply_count: int
) -> Notification:
    """Replies to one record are a burst until the recipient writes back."""
    body = N_("{name} said something back.")
    burst = Burst(REPLY_IDLE_TIMEOUT, f"{target['targetId']}:{recipient_reply_count}")
    return Notification(
        "reply", N_("A new reply"), body, target, burst, sender_name=sender.display_name
    )


def build_signal_notification(
    kind: SignalNotificationKind, sender: Principal, signal_id: UUID
) -> Notification:
    title, body = SIGNAL_TEXTS[kind]
    target = {"signalId": str(signal_id)}
    return Notification("signal", title, body, target, sender_name=sender.display_name)


def build_check_in_notification(sender: Principal, check_in_id: UUID) -> Notification:
    body = N_("{name} shared how their day is going.")
    return Notification(
        "check_in",
        N_("A check-in"),
        body,
        {"checkInId": str(check_in_id)},
        sender_name=sender.display_name,
    )


def build_capsule_notification(memory_id: UUID) -> Notification:
    body = N_("The day has come. See what's inside.")
    return Notification(
        "capsule", N_("A time capsule is ready"), body, {"memoryId": str(memory_id)}
    )


def build_join_notification() -> Notification:
    return Notification(
        "partner_joined", N_("Your partner joined"), N_("Your space for two is ready."), {}
    )
