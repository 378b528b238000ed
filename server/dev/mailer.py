import re

from wherein.integrations.mailer import Email


class ConsoleMailer:
    """Prints each sign-in code and keeps the last one per address."""

    def __init__(self) -> None:
        self.codes_by_address: dict[str, str] = {}

    async def send_email(self, email: Email) -> None:
        code = re.findall(r"\d{6}", email.body)[0]
        self.codes_by_address[email.recipient] = code
        print(f"Sign-in code for {email.recipient}: {code}", flush=True)
