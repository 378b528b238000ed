"""The text that a translation run covers, and its limits."""

from wherein.core.errors import ApiError
from wherein.core.limits import MAX_TRANSLATION_LENGTH
from wherein.patent.headings import INVISIBLE_CHARACTER
from wherein.patent.languages import Language
from wherein.patent.scripts import list_plausible_languages
from wherein.tools.context import Sources
from wherein.tools.translation.schemas import TranslationInput


def list_source_texts(tool_input: TranslationInput, sources: Sources) -> list[str]:
    return [tool_input.source_text or "", *(attachment.text for attachment in sources.attachments)]


def count_source_characters(tool_input: TranslationInput, sources: Sources) -> int:
    return sum(len(text) for text in list_source_texts(tool_input, sources))


def resolve_source_language(
    texts: list[str], selected_language: Language, target_language: Language
) -> Language:
    """Correct a wrongly selected language, since segmentation and the checks depend on it."""
    languages = list_plausible_languages("\n".join(texts))
    is_selection_usable = selected_language in languages or target_language in languages
    return selected_language if is_selection_usable else languages[0]


def validate_translation(
    tool_input: TranslationInput, sources: Sources, target_language: Language
) -> None:
    if tool_input.source_language is target_language:
        message = f"sourceLanguage and outputLanguage must differ, got {target_language} for both"
        raise ApiError(422, "same_language", message)
    if not INVISIBLE_CHARACTER.sub("", "".join(list_source_texts(tool_input, sources))).strip():
        raise ApiError(422, "source_text_missing", "sourceText and the attachments have no text")
    length = count_source_characters(tool_input, sources)
    if length > MAX_TRANSLATION_LENGTH:
        message = f"source text must be at most {MAX_TRANSLATION_LENGTH} characters, got {length}"
        raise ApiError(422, "text_too_long", message, limit=MAX_TRANSLATION_LENGTH, length=length)
