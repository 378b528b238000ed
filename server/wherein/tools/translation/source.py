"""The text that a translation run covers, and its limits."""

from wherein.core.errors import ApiError
from wherein.core.limits import MAX_TRANSLATION_LENGTH
from wherein.core.text_length import validate_text_length
from wherein.patent.languages import Language
from wherein.patent.text.folding import INVISIBLE_CHARACTER
from wherein.patent.text.length import count_words
from wherein.patent.text.scripts import list_plausible_languages
from wherein.patent.translation import Direction
from wherein.tools.context import Sources
from wherein.tools.translation.schemas import TranslationInput

MIN_DETECTABLE_WORD_COUNT = 5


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


def is_already_translated(text: str, direction: Direction) -> bool:
    """Whether `text` is in the target language, with no line in the source language."""
    return (
        list_plausible_languages(text) == [direction.target]
        and count_words(text, direction.target) >= MIN_DETECTABLE_WORD_COUNT
        and all(list_plausible_languages(line) != [direction.source] for line in text.splitlines())
    )


def validate_translation(
    tool_input: TranslationInput, sources: Sources, target_language: Language
) -> None:
    if tool_input.source_language is target_language:
        message = f"sourceLanguage and outputLanguage must differ, got {target_language} for both"
        raise ApiError(422, "same_language", message)
    text = "\n".join(list_source_texts(tool_input, sources))
    if not INVISIBLE_CHARACTER.sub("", text).strip():
        raise ApiError(422, "source_text_missing", "sourceText and the attachments have no text")
    length = count_source_characters(tool_input, sources)
    validate_text_length(length, MAX_TRANSLATION_LENGTH)
    if is_already_translated(text, Direction(tool_input.source_language, target_language)):
        message = f"source text is already in outputLanguage {target_language}"
        raise ApiError(422, "already_in_target_language", message)
