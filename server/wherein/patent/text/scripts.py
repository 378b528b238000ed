"""Tells the five languages apart by their scripts."""

import re

from wherein.patent.languages import Language

HAN = re.compile(r"[\u3400-\u9fff]+")
KANA = re.compile(r"[ぁ-ゖァ-ヺｦ-ﾝ]+")
HANGUL = re.compile(r"[가-힣\u1100-\u1112]+")
LETTER_RUN = re.compile(r"[^\W\d_]+")
# Acronyms, symbols and most units occur in every language, so they do not count as English.
# A long word in capitals counts only beside another: "FOLDING ARM", but not "SiC MOSFET".
ENGLISH_WORD = re.compile(
    r"\b(?:[A-Za-z][a-z]{2,}+|(?<=[A-Z]{2}\s)[A-Z]{6,}+|[A-Z]{6,}+(?=\s[A-Z]{2}))\b"
)
QUOTATION = re.compile(r'[(（「『“"《][^()（）「」『』“”"《》]*+[)）」』”"》]')
# Japanese prose is about half kana; Chinese that quotes a Japanese name has far less.
MIN_KANA_SHARE = 0.1
# The national character sets: a character that one lacks is evidence against its language.
CHARACTER_SETS = {Language.ZH_HANS: "gb2312", Language.ZH_HANT: "big5", Language.JA: "shift_jis"}
# Both Chinese scripts use these in chemical names, though GB 2312 or Big5 lacks them.
CHEMICAL_CHARACTERS = set("酶肽苷甙胨腈脒肟腙肼脲嗪啉哌呋噻噁吡吲哚喹咔卟吖呫蒽醌酞萘茚苊苝萜苄鎓")
# Japanese without kana is plausible up to the length of a title.
MAX_KANA_FREE_LENGTH = 20


def extract_script(script: re.Pattern[str], text: str) -> str:
    return "".join(script.findall(text))


def count_unencodable(characters: set[str], language: Language) -> int:
    """Count the Han `characters` that the character set of `language` lacks."""
    text = "".join(characters - CHEMICAL_CHARACTERS)
    return text.encode(CHARACTER_SETS[language], errors="replace").count(b"?")


def list_han_languages(han: str, may_be_japanese: bool) -> list[Language]:
    """Return the languages whose character sets lack the fewest distinct characters of `han`."""
    characters = set(han)
    counts = {language: count_unencodable(characters, language) for language in CHARACTER_SETS}
    languages = [language for language, count in counts.items() if count == min(counts.values())]
    # Shift JIS has most traditional characters, so a tie is no evidence of Japanese.
    if len(languages) > 1 and not may_be_japanese:
        return [language for language in languages if language is not Language.JA]
    return languages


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
    return list_han_languages(han, may_be_japanese=may_be_title or kana_count > 0)


def mask_quotations(text: str) -> str:
    """Replace text in brackets or quotation marks with spaces, preserving every index."""
    return QUOTATION.sub(lambda match: " " * len(match[0]), text)


def is_written_in(text: str, language: Language) -> bool:
    """Text that has no words, such as a formula, is in every language.

    Quotations may be in another language, unless they are the whole text.
    """
    if language in list_plausible_languages(text):
        return True
    unquoted_text = mask_quotations(text)
    has_letters = bool(LETTER_RUN.search(unquoted_text))
    return has_letters and language in list_plausible_languages(unquoted_text)


def detect_language(text: str) -> Language:
    """Any language in the Latin script is reported as English."""
    return list_plausible_languages(text)[0]
