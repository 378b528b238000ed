import hmac

from wherein.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return an identifier of `value` that cannot be reversed or guessed without SECRET_KEY."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
