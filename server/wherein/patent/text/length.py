from wherein.patent.languages import UNSPACED_LANGUAGES, Language


def count_characters(text: str) -> int:
    """Count the characters other than whitespace, punctuation included."""
    return sum(map(len, text.split()))


def count_words(text: str, language: Language) -> int:
    """Count words, or characters in Chinese and Japanese, which have no spaces between words."""
    if language in UNSPACED_LANGUAGES:
        return count_characters(text)
    return len(text.split())
