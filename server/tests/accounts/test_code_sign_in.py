import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select, update

from tests.support.accounts import request_code, sign_in
from wherein.models.accounts import SignInCode

EMAIL = "inventor@example.com"


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_acceptance_1_new_account_has_one_starter_lot_for_90_days(account):
    credits = await account.get_json("/credits")

    [lot] = credits["lots"]
    lifetime = datetime.fromisoformat(lot["expiresAt"]) - datetime.fromisoformat(lot["grantedAt"])
    assert (credits["balance"], lot["source"], lifetime) == (5, "starter", timedelta(days=90))


async def test_second_sign_in_grants_no_starter_lot(account, create_client):
    await sign_in(create_client(), account.email)

    assert await account.get_balance() == 5


async def test_address_ignores_case_and_surrounding_spaces(account, create_client):
    second_sign_in = await sign_in(create_client(), "  Inventor@EXAMPLE.com ")

    assert second_sign_in.id == account.id


async def test_new_account_takes_language_of_code_request(client):
    code = await request_code(client, EMAIL, language="ko")

    response = await verify_code(client, code)

    assert response.json()["user"]["language"] == "ko"


async def test_code_is_stored_as_argon2_hash(client, session):
    await request_code(client, EMAIL)

    assert (await session.scalar(select(SignInCode.code_hash))).startswith("$argon2id$")


async def test_wrong_code_reports_remaining_attempts(client):
    code = await request_code(client, EMAIL)

    error = (await verify_code(client, build_wrong_code(code))).json()

    assert (error["code"], error["params"]) == ("code_incorrect", {"remaining": 4})


async def test_code_works_once_under_concurrent_requests(client):
    code = await request_code(client, EMAIL)

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_concurrent_guesses_share_five_attempts(client):
    wrong_code = build_wrong_code(await request_code(client, EMAIL))

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(20)))

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


async def test_correct_code_is_refused_after_five_wrong_attempts(client):
    code = await request_code(client, EMAIL)
    for _ in range(5):
        await verify_code(client, build_wrong_code(code))

    assert (await verify_code(client, code)).json()["code"] == "code_expired"


async def test_code_expires_after_ten_minutes(client, session):
    code = await request_code(client, EMAIL)
    await session.execute(
        update(SignInCode).values(expires_at=SignInCode.expires_at - timedelta(minutes=10))
    )
    await session.commit()

    assert (await verify_code(client, code)).json()["code"] == "code_expired"


async def test_code_requests_are_limited_per_address(client, settings):
    settings.code_requests_per_address_per_hour = 1
    await request_code(client, EMAIL)

    response = await client.post("/auth/code/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["params"]) == (429, {"minutes": 60})


async def test_code_requests_are_limited_per_ip_address(client, settings):
    settings.code_requests_per_ip_address_per_hour = 1
    await request_code(client, EMAIL)

    response = await client.post("/auth/code/request", json={"email": "other@example.com"})

    assert response.status_code == 429


@pytest.mark.parametrize("email", ["", "inventor", "a@example.com\r\nBcc: b@example.com"])
async def test_malformed_address_is_refused(client, email):
    response = await client.post("/auth/code/request", json={"email": email})

    assert response.status_code == 422


async def test_sign_out_revokes_its_token(account):
    await account.client.post("/auth/sign-out")

    assert (await account.client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(account, create_client):
    other_device = await sign_in(create_client(), account.email)

    await account.client.post("/auth/sign-out")

    assert (await other_device.client.get("/me")).status_code == 200
