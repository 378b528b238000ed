"""Reads the text that code, rather than the model, contributes to a tool's output."""

import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

from wherein.patent.languages import Language

LocaleT = TypeVar("LocaleT", bound=BaseModel)


def load_locales(package: str, locale_type: type[LocaleT]) -> dict[Language, LocaleT]:
    """Validate `<package>/locales/<language>.toml` for every language."""
    directory = Path(__file__).parent / package / "locales"
    return {
        language: locale_type.model_validate(
            tomllib.loads((directory / f"{language}.toml").read_text(encoding="utf-8"))
        )
        for language in Language
    }
