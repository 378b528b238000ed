from pathlib import Path

from pydantic import SecretStr

from wherein.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
RAISED_LIMIT = 1_000_000


class DevSettings(Settings):
    """Defaults that need no .env file, and rate limits that scripts do not reach."""

    database_url: str = "postgresql:///wherein"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    storage_directory: Path = SERVER_DIRECTORY / ".data" / "files"
    ai_base_url: str | None = None
    # Long enough to watch each stage of a run in the app.
    sample_latency_seconds: float = 1.2
    code_requests_per_address_per_hour: int = RAISED_LIMIT
    code_requests_per_ip_address_per_hour: int = RAISED_LIMIT
    unfinished_runs_per_user: int = RAISED_LIMIT
    run_starts_per_hour: int = RAISED_LIMIT
    uploads_per_hour: int = RAISED_LIMIT
    draft_checks_per_minute: int = RAISED_LIMIT
    rewrite_requests_per_hour: int = RAISED_LIMIT
    purchase_reports_per_hour: int = RAISED_LIMIT
