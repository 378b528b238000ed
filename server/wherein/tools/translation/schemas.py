from typing import Literal

from wherein.core.schema import InputSchema, Schema
from wherein.patent.languages import Language
from wherein.patent.translation import Translation


class TranslationInput(InputSchema):
    """The target language is the run's output language."""

    tool: Literal["translation"]
    source_text: str | None = None
    source_language: Language


class TranslationOutput(Schema):
    tool: Literal["translation"] = "translation"
    translation: Translation
