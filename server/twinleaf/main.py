"""The production entry point: `uvicorn twinleaf.main:app`."""

from twinleaf.app import create_app
from twinleaf.core.clock import SystemClock
from twinleaf.core.garbage_collection import configure_garbage_collection
from twinleaf.core.logs import configure_logging
from twinleaf.core.settings import Settings
from twinleaf.gateways.mail import SmtpMailer
from twinleaf.gateways.push_relay import RelayPushGateway

configure_logging()
settings = Settings()
app = create_app(settings, SmtpMailer(settings), RelayPushGateway(settings), SystemClock())
configure_garbage_collection()
