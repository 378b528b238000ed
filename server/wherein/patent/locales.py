"""Loads data that a package keeps in one TOML file per language."""

import tomllib
from importlib.resources import files
from typing import TypeVar

from pydantic import TypeAdapter

from wherein.patent.languages import Language

LocaleT = TypeVar("LocaleT")


def load_locales(
    package: str, locale_type: type[LocaleT], directory: str = "locales"
) -> dict[Language, LocaleT]:
    """Validate `<package>/<directory>/<language>.toml` for every language."""
    adapter = TypeAdapter(locale_type)
    paths = {language: files(package) / directory / f"{language}.toml" for language in Language}
    return {
        language: adapter.validate_python(tomllib.loads(path.read_text("utf-8")))
        for language, path in paths.items()
    }
