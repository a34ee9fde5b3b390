"""The production entry point: `uvicorn twinleaf.main:app`."""

import gc

from twinleaf.app import create_app
from twinleaf.core.clock import SystemClock
from twinleaf.core.logs import configure_logging
from twinleaf.core.settings import Settings
from twinleaf.gateways.mail import SmtpMailer
from twinleaf.gateways.push_relay import RelayPushGateway

configure_logging()
settings = Settings()
app = create_app(settings, SmtpMailer(settings), RelayPushGateway(settings), SystemClock())
# Excludes the objects created at import from garbage collection, which large responses trigger.
gc.freeze()
# At the default of 700 allocations, one sync page causes several collections that free nothing.
gc.set_threshold(50_000)
