import asyncio
import secrets
from collections.abc import Iterable
from pathlib import Path


class FileStorage:
    """Stores files in one directory under random keys."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.directory = directory

    def get_path(self, key: str) -> Path:
        return self.directory / key

    async def save_file(self, content: bytes) -> str:
        key = secrets.token_hex(16)
        await asyncio.to_thread(self.get_path(key).write_bytes, content)
        return key

    async def read_file(self, key: str) -> bytes:
        return await asyncio.to_thread(self.get_path(key).read_bytes)

    async def delete_files(self, keys: Iterable[str]) -> None:
        for key in keys:
            await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)
