import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from twinleaf.core.errors import ApiError
from twinleaf.core.settings import Settings

logger = logging.getLogger(__name__)

# Shorter than the app's 10 s request timeout.
SMTP_TIMEOUT_SECONDS = 8


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_code(self, email: str, code: str) -> None:
        password = self.settings.SMTP_PASSWORD
        try:
            await aiosmtplib.send(
                build_code_message(self.settings.MAIL_FROM, email, code),
                recipients=[email],
                hostname=self.settings.SMTP_HOST,
                port=self.settings.SMTP_PORT,
                username=self.settings.SMTP_USERNAME,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.SMTP_SECURITY == "tls",
                start_tls=self.settings.SMTP_SECURITY == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("SMTP delivery failed")
            raise ApiError(503, "mail_unavailable", "SMTP delivery failed") from error


def build_code_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Twinleaf code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Twinleaf code is {code}\n\n"
        "It works once, for the next 10 minutes. Keep it to yourself.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
