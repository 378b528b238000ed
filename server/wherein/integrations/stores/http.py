"""Converts every failure of a store request into StoreUnavailableError."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx
import jwt
from pydantic import ValidationError

from wherein.integrations.stores.purchases import StoreUnavailableError

# A verification takes up to three requests, and the app waits 15 s.
REQUEST_TIMEOUT_SECONDS = 4


@contextmanager
def convert_store_errors() -> Iterator[None]:
    """The messages omit the URL and the body, which contain the purchase token."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        message = f"{error.request.url.host} returned HTTP {error.response.status_code}"
        raise StoreUnavailableError(message) from error
    except (httpx.HTTPError, ValidationError, jwt.DecodeError) as error:
        raise StoreUnavailableError(f"store request failed with {type(error).__name__}") from error
