from contextvars import ContextVar
from ipaddress import ip_address

from starlette.types import ASGIApp, Receive, Scope, Send

from wherein.integrations.identity import Identity, IdentityVerifier

FAKE_TOKEN_PREFIX = "fake:"

is_loopback_request = ContextVar("is_loopback_request", default=False)


class LoopbackMiddleware:
    """Sets `is_loopback_request`, because a verifier has no access to the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        is_loopback_request.set(client is not None and ip_address(client[0]).is_loopback)
        await self.app(scope, receive, send)


class FakeIdentityVerifier:
    """Accepts the browser preview's `fake:ADDRESS`, and passes other tokens to `verifier`.

    The dev API listens on the local network, so only a loopback client may use a fake token.
    """

    def __init__(self, verifier: IdentityVerifier) -> None:
        self.verifier = verifier

    async def verify_token(self, id_token: str) -> Identity:
        if not id_token.startswith(FAKE_TOKEN_PREFIX) or not is_loopback_request.get():
            return await self.verifier.verify_token(id_token)
        email = id_token.removeprefix(FAKE_TOKEN_PREFIX).lower()
        return Identity(FAKE_TOKEN_PREFIX + email, email, email.endswith("@gmail.com"))
