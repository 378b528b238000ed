"""Sizes the draft to the disclosure. Counts are English words unless named otherwise."""

from wherein.patent.languages import Language
from wherein.patent.text.length import count_characters
from wherein.patent.text.scripts import detect_language

# The characters that carry the content of one English word.
CHARACTERS_PER_WORD = {
    Language.ZH_HANS: 1.6,
    Language.ZH_HANT: 1.6,
    Language.KO: 2.1,
    Language.JA: 2.2,
}
DISCLOSURE_WORDS_PER_TOPIC = 50
MIN_TOPIC_COUNT = 2
MAX_TOPIC_COUNT = 12
DESCRIPTION_WORDS_PER_DISCLOSURE_WORD = 10
MIN_PART_WORDS = 120
# The longest part determines the duration of the writing stage.
MAX_PART_WORDS = 580
WORDS_PER_SUPPORTED_CLAIM = 50


def estimate_word_count(text: str) -> int:
    """Return the length that `text` would have in English."""
    language = detect_language(text)
    if language is Language.EN:
        return len(text.split())
    return round(count_characters(text) / CHARACTERS_PER_WORD[language])


def compute_topic_limit(disclosure_word_count: int) -> int:
    topic_count = disclosure_word_count // DISCLOSURE_WORDS_PER_TOPIC
    return min(max(topic_count, MIN_TOPIC_COUNT), MAX_TOPIC_COUNT)


def compute_part_word_count(disclosure_word_count: int, part_count: int) -> int:
    word_count = disclosure_word_count * DESCRIPTION_WORDS_PER_DISCLOSURE_WORD // part_count
    return min(max(word_count, MIN_PART_WORDS), MAX_PART_WORDS)


def format_length(word_count: int, language: Language) -> str:
    if language is Language.EN:
        return f"{round(word_count, -1)} words"
    return f"{round(word_count * CHARACTERS_PER_WORD[language], -1):.0f} characters"
