"""Log lines carry a request id and a user id, and never a credential, address or content."""

import logging
import traceback
from contextvars import ContextVar

request_id_var: ContextVar[str] = ContextVar("request_id", default="-")
user_id_var: ContextVar[str] = ContextVar("user_id", default="-")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        line = (
            f"{self.formatTime(record)} {record.levelname} {record.name} "
            f"request_id={request_id_var.get()} user_id={user_id_var.get()} {record.getMessage()}"
        )
        return f"{line}\n{format_stack(record.exc_info[1])}" if record.exc_info else line


def format_stack(error: BaseException | None) -> str:
    """Return types and stack frames only: database and SMTP messages quote user data."""
    sections = []
    while error is not None:
        frames = "".join(traceback.format_tb(error.__traceback__))
        sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{frames}")
        error = error.__cause__
    return "Caused by ".join(sections).rstrip()


def configure_logging() -> None:
    # The format has none of these fields, which logging otherwise looks up for every request.
    logging.logThreads = logging.logProcesses = logging.logMultiprocessing = False
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("twinleaf").setLevel(logging.INFO)
    logging.getLogger("uvicorn").handlers = [handler]
    # uvicorn's request and socket lines hold client addresses and raw URLs.
    logging.getLogger("uvicorn.access").handlers = []
    logging.getLogger("uvicorn.error").addFilter(lambda record: '"WebSocket' not in str(record.msg))
