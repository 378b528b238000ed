from email.utils import parsedate_to_datetime

import httpx

from wherein.core.clock import get_current_time


def parse_retry_delay(headers: httpx.Headers) -> float | None:
    """Return the seconds to wait per `retry-after-ms` or `Retry-After`, or None without either."""
    milliseconds = headers.get("retry-after-ms", "")
    retry_after = headers.get("retry-after", "")
    try:
        if milliseconds:
            return float(milliseconds) / 1000
        if retry_after.endswith("GMT"):
            return max(0, (parsedate_to_datetime(retry_after) - get_current_time()).total_seconds())
        return float(retry_after)
    except ValueError:
        return None
