import tomllib
from functools import cache
from pathlib import Path
from typing import Any


@cache
def load_sample(tool: str, language: str) -> dict[str, Any]:
    """Read `<tool>/<language>.toml`. The result is cached, so callers must not mutate it."""
    path = Path(__file__).parent / tool / f"{language}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))
