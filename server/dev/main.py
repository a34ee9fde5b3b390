"""The development entry point: `uvicorn dev.main:app`."""

import logging

from dev.app import create_dev_app
from dev.fakes import ConsoleMailer
from dev.prepare import settings

# Without a line per request, the emailed codes are easy to find in the output.
logging.basicConfig(level=logging.WARNING)
app = create_dev_app(settings, ConsoleMailer())
