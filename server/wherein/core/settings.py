"""Server settings, read from environment variables and from a .env file."""

from pathlib import Path
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    storage_directory: Path
    run_timeout_seconds: float = 180
    job_interval_seconds: float = 15
    code_requests_per_address_per_hour: int = 5
    code_requests_per_ip_address_per_hour: int = 60
    unfinished_runs_per_user: int = 3
    run_starts_per_hour: int = 60
    uploads_per_hour: int = 120
    draft_checks_per_minute: int = 120
    rewrite_requests_per_hour: int = 120
    purchase_reports_per_hour: int = 60


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exit with the name of each missing or invalid variable. Values are never printed."""
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
