from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from wherein.core.settings import EnvironmentSettings

# Shorter than the app's 15 s request timeout, so the user sees the real cause.
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raise MailDeliveryError when the message is not accepted."""


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_email(self, email: Email) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.sender)[1].rpartition("@")[2])
        message.set_content(email.body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"delivery through {settings.host} failed") from error
