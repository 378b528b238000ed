import time
from dataclasses import replace

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.identity import FakeIdentityVerifier
from tests.support.accounts import read_json, request_code, sign_in
from tests.support.keys import encode_public_key
from wherein.integrations.identity import (
    GoogleIdentitySettings,
    GoogleIdentityVerifier,
    InvalidIdTokenError,
)

GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(autouse=True)
def certificates_route(respx_mock):
    route = respx_mock.get("https://www.googleapis.com/oauth2/v1/certs")
    return route.respond(json={"key-1": encode_public_key(GOOGLE_KEY)})


@pytest.fixture
def google_verifier():
    return GoogleIdentityVerifier(
        GoogleIdentitySettings(_env_file=None, ios_client_id="ios-client")
    )


@pytest.fixture
def services(services, google_verifier):
    return replace(services, identity_verifier=FakeIdentityVerifier(google_verifier))


def build_id_token(key=GOOGLE_KEY, **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "subject-1",
        "email": "Inventor@gmail.com",
        "email_verified": True,
        "iat": int(time.time()),
        "exp": int(time.time()) + 3600,
    }
    return jwt.encode(claims | overrides, jwt.Key.load(key, "RS256"), headers={"kid": "key-1"})


async def post_id_token(client, id_token, **fields):
    return await client.post(
        "/auth/social", json={"provider": "google", "idToken": id_token} | fields
    )


async def get_signed_in_user(client, id_token, **fields):
    return read_json(await post_id_token(client, id_token, **fields))["user"]


async def test_first_sign_in_creates_an_account_with_starter_credits(client):
    body = read_json(await post_id_token(client, build_id_token(), language="ko"))

    response = await client.get("/credits", headers={"Authorization": f"Bearer {body['token']}"})
    assert (body["user"]["email"], body["user"]["language"]) == ("inventor@gmail.com", "ko")
    assert response.json()["balance"] == 5


async def test_google_after_an_email_code_is_the_same_account(client):
    account = await sign_in(client, "inventor@gmail.com")

    assert (await get_signed_in_user(client, build_id_token()))["id"] == account.id


async def test_email_code_after_google_is_the_same_account(client):
    user = await get_signed_in_user(client, build_id_token())

    assert (await sign_in(client, "inventor@gmail.com")).id == user["id"]


async def test_changed_google_address_keeps_the_account(client):
    user = await get_signed_in_user(client, build_id_token())

    assert await get_signed_in_user(client, build_id_token(email="new@gmail.com")) == user


async def test_workspace_address_needs_no_code(client, account):
    id_token = build_id_token(email=account.email, hd="example.com")

    assert (await get_signed_in_user(client, id_token))["id"] == account.id


async def test_address_that_google_does_not_host_needs_a_code(client, account):
    response = await post_id_token(client, build_id_token(email=account.email))

    assert (response.status_code, response.json()["code"]) == (403, "email_code_required")


async def test_one_code_links_an_unhosted_address_for_later_sign_ins(client, account):
    id_token = build_id_token(email=account.email)

    await get_signed_in_user(client, id_token, code=await request_code(client, account.email))

    assert (await get_signed_in_user(client, id_token))["id"] == account.id


async def test_code_for_another_address_links_nothing(client, account):
    code = await request_code(client, "other@example.com")

    response = await post_id_token(client, build_id_token(email=account.email), code=code)

    assert (response.status_code, response.json()["code"]) == (400, "code_expired")


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-app"},
        {"iss": "https://example.com"},
        {"exp": 1_000},
        {"email_verified": False},
        {"email": None},
        {"key": OTHER_KEY},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
async def test_invalid_token_is_refused(client, overrides):
    response = await post_id_token(client, build_id_token(**overrides))

    assert (response.status_code, response.json()["code"]) == (400, "id_token_invalid")


async def test_certificates_are_cached(client, certificates_route):
    await get_signed_in_user(client, build_id_token())
    await get_signed_in_user(client, build_id_token())

    assert certificates_route.call_count == 1


async def test_google_outage_is_reported(client, certificates_route):
    certificates_route.respond(503)

    response = await post_id_token(client, build_id_token())

    assert (response.status_code, response.json()["code"]) == (503, "identity_provider_unavailable")


async def test_verifier_without_client_ids_refuses_every_token():
    verifier = GoogleIdentityVerifier(GoogleIdentitySettings(_env_file=None))

    with pytest.raises(InvalidIdTokenError):
        await verifier.verify_token(build_id_token())


async def test_production_verifier_refuses_a_dev_token(google_verifier):
    with pytest.raises(InvalidIdTokenError):
        await google_verifier.verify_token("fake:inventor@gmail.com")


@pytest.mark.parametrize(("host", "expected_status"), [("127.0.0.1", 200), ("192.0.2.1", 400)])
async def test_dev_entry_accepts_a_dev_token_only_from_loopback(app, host, expected_status):
    transport = httpx.ASGITransport(app, client=(host, 50_000))
    client = httpx.AsyncClient(transport=transport, base_url="http://test")

    response = await post_id_token(client, "fake:inventor@gmail.com")

    assert response.status_code == expected_status
