import re
from dataclasses import replace

import pytest

from dev.processes import find_free_port
from tests.support.smtp import start_smtp_server
from wherein.integrations.mailer import SmtpMailer, SmtpSettings

EMAIL = "inventor@example.com"


@pytest.fixture
def inbox():
    with start_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def smtp_settings(inbox):
    return SmtpSettings(
        _env_file=None,
        host="127.0.0.1",
        port=inbox.port,
        security="none",
        sender="Wherein <sign-in@example.com>",
    )


@pytest.fixture
def services(services, smtp_settings):
    return replace(services, mailer=SmtpMailer(smtp_settings))


def verify_delivered_code(client, inbox):
    code = re.search(r"\d{6}", inbox.messages[-1].get_content())[0]
    return client.post("/auth/code/verify", json={"email": EMAIL, "code": code})


async def test_delivered_code_signs_in(client, inbox):
    await client.post("/auth/code/request", json={"email": EMAIL})

    assert (await verify_delivered_code(client, inbox)).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "your Wherein code"),
        ("zh-Hans", "验证码"),
        ("zh-Hant", "驗證碼"),
        ("ko", "인증 코드"),
        ("ja", "確認コード"),
    ],
)
async def test_message_is_in_requested_language(client, inbox, language, expected):
    await client.post("/auth/code/request", json={"email": EMAIL, "language": language})

    assert expected in inbox.messages[0]["Subject"]


async def test_unreachable_server_gives_mail_unavailable(client, smtp_settings):
    smtp_settings.port = find_free_port()

    response = await client.post("/auth/code/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_failed_resend_keeps_previous_code_valid(client, inbox, smtp_settings):
    await client.post("/auth/code/request", json={"email": EMAIL})
    smtp_settings.port = find_free_port()

    await client.post("/auth/code/request", json={"email": EMAIL})

    assert (await verify_delivered_code(client, inbox)).status_code == 200


async def test_code_is_not_sent_when_required_starttls_is_unavailable(client, inbox, smtp_settings):
    smtp_settings.security = "starttls"

    await client.post("/auth/code/request", json={"email": EMAIL})

    assert inbox.messages == []
