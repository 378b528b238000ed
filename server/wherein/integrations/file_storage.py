import asyncio
import os
import secrets
from collections.abc import Iterable
from pathlib import Path


def create_storage_key() -> str:
    return secrets.token_hex(16)


def write_durably(path: Path, content: bytes) -> None:
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


class FileStorage:
    """Stores files in one directory under random keys."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.directory = directory

    def get_path(self, key: str) -> Path:
        return self.directory / key

    async def save_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(write_durably, self.get_path(key), content)

    async def delete_files(self, keys: Iterable[str]) -> None:
        for key in keys:
            await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)
