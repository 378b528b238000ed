"""Tells the five languages apart by their scripts."""

import re

from wherein.patent.languages import Language

HAN = re.compile(r"[\u3400-\u9fff]+")
KANA = re.compile(r"[ぁ-ゖァ-ヺｦ-ﾝ]+")
HANGUL = re.compile(r"[가-힣\u1100-\u1112]+")
# Acronyms, symbols and most units occur in every language, so they do not count as English.
ENGLISH_WORD = re.compile(r"\b[A-Za-z][a-z]{2,}+\b|\b[A-Z]{6,}+\b")
# Japanese prose is about half kana; Chinese that quotes a Japanese name has far less.
MIN_KANA_SHARE = 0.1
# The national character sets: a character that one lacks is evidence against its language.
CHARACTER_SETS = {Language.ZH_HANS: "gb2312", Language.ZH_HANT: "big5", Language.JA: "shift_jis"}
# Japanese without kana is plausible up to the length of a title.
MAX_KANA_FREE_LENGTH = 20


def extract_script(script: re.Pattern[str], text: str) -> str:
    return "".join(script.findall(text))


def list_plausible_languages(text: str) -> list[Language]:
    """Return the languages that most of `text` may be in, the likeliest first."""
    han = extract_script(HAN, text)
    kana_count = len(extract_script(KANA, text))
    hangul_count = len(extract_script(HANGUL, text))
    cjk_count = len(han) + kana_count + hangul_count
    if cjk_count == 0:
        return [Language.EN] if ENGLISH_WORD.search(text) else list(Language)
    if len(ENGLISH_WORD.findall(text)) > cjk_count:
        return [Language.EN]
    if hangul_count >= len(han) + kana_count:
        return [Language.KO]
    if kana_count >= MIN_KANA_SHARE * cjk_count:
        return [Language.JA]
    may_be_title = len(han) <= MAX_KANA_FREE_LENGTH and "。" not in text
    missing_counts = {
        language: han.encode(character_set, errors="replace").count(b"?")
        for language, character_set in CHARACTER_SETS.items()
        if language is not Language.JA or may_be_title
    }
    fewest = min(missing_counts.values())
    return [language for language, count in missing_counts.items() if count == fewest]


def is_written_in(text: str, language: Language) -> bool:
    """Text that has no words, such as a formula, is in every language."""
    return language in list_plausible_languages(text)


def detect_language(text: str) -> Language:
    """Any language in the Latin script is reported as English."""
    return list_plausible_languages(text)[0]
