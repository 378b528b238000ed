"""Operator commands: `python -m wherein.cli --help`."""

import argparse
import asyncio
import json
from pathlib import Path

from wherein.app import build_api
from wherein.core.clock import get_current_time
from wherein.core.database import create_database_engine, create_session_factory
from wherein.core.errors import ApiError
from wherein.core.settings import DatabaseSettings, load_settings
from wherein.credits.adjustments import grant_adjustment


async def grant_credits_by_email(email: str, amount: int) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        async with create_session_factory(engine)() as session:
            lot = await grant_adjustment(session, email, amount, get_current_time())
    except ApiError as error:
        raise SystemExit(error.detail) from None
    finally:
        await engine.dispose()
    print(f"Granted {amount} credits to {email}. They expire on {lot.expires_at:%Y-%m-%d}.")


def write_openapi_file(path: Path) -> None:
    text = json.dumps(build_api().openapi(), indent=2, ensure_ascii=False)
    path.write_text(f"{text}\n", encoding="utf-8")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m wherein.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    grant_parser = commands.add_parser("grant-credits", help="grant an adjustment lot")
    grant_parser.add_argument("email")
    grant_parser.add_argument("amount", type=int)
    openapi_parser = commands.add_parser("write-openapi", help="write the OpenAPI file")
    openapi_parser.add_argument("path", type=Path)
    arguments = parser.parse_args()
    if arguments.command == "grant-credits":
        asyncio.run(grant_credits_by_email(arguments.email, arguments.amount))
    else:
        write_openapi_file(arguments.path)


if __name__ == "__main__":
    main()
