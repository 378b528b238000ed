"""Chinese, Japanese and Korean back-references.

These languages have no indefinite article, so any earlier mention introduces a term.
"""

import re
from collections.abc import Iterator

from wherein.patent.antecedents.mentions import BackReference, ClaimMentions
from wherein.patent.languages import Language
from wherein.patent.terms.cjk import IGNORED_IN_KEY, find_phrases, get_term_text
from wherein.patent.terms.cjk_patterns import MAX_TERM_LENGTH, ORDINAL
from wherein.patent.terms.folded_text import FoldedText
from wherein.patent.terms.key_index import KeyIndex, Units
from wherein.patent.terms.word_lists import WORD_LISTS, WORD_PATTERNS

# Stands for every ordinal of a range such as 第1~第4.
ANY_ORDINAL = "#"
LATIN_WORD = re.compile("([a-z]{2,}[a-z0-9]*)")


def find_mentions(texts: list[str], language: Language) -> list[ClaimMentions]:
    references = [list(find_references(text, language)) for text in texts]
    index = KeyIndex(
        key
        for claim_references in references
        for reference in claim_references
        for keys in reference.alternatives
        for key in keys
    )
    return [
        ClaimMentions(claim_references, find_first_indexes(text, index, language))
        for text, claim_references in zip(texts, references, strict=True)
    ]


def find_references(text: str, language: Language) -> Iterator[BackReference]:
    idiom = re.compile(f"{WORD_PATTERNS[language]['idioms']}[0-9a-z]*|{ORDINAL}|[0-9]+")
    for phrase in find_phrases(text, language):
        if phrase.is_reference and not idiom.fullmatch(phrase.key):
            term = get_term_text(text, phrase)
            suggestion = f"一{term}" if language is Language.ZH_HANT else term
            alternatives = [
                keys
                for key in get_possible_keys(phrase.key, language)
                for keys in get_alternatives(key)
            ]
            yield BackReference(phrase.span, term, suggestion, alternatives)


def get_possible_keys(key: str, language: Language) -> Iterator[str]:
    """Yield `key` and each of its prefixes that may be the whole term."""
    yield key
    words = WORD_LISTS[language]
    noun_suffixes = tuple(words.get("noun_suffixes", ()))
    ordinal = re.match(ORDINAL, key)
    start = ordinal.end() if ordinal else 0
    for end in range(start + 1, len(key)):
        prefix, remainder = key[:end], key[end:]
        if remainder in words["qualifiers"]:
            yield prefix
        # Chinese has no particle after a noun, so an unlisted verb runs on: 弹簧推压套筒.
        elif noun_suffixes and (end - start > 1 or prefix.endswith(noun_suffixes)):
            if not key.endswith(noun_suffixes) or (
                prefix.endswith(noun_suffixes) and len(remainder) > 3
            ):
                yield prefix


def get_alternatives(key: str) -> Iterator[list[str]]:
    yield [key]
    if ordinal := re.match(ORDINAL, key):
        yield [ANY_ORDINAL + key[ordinal.end() :]]
    # An abbreviation is introduced apart from its noun: 發光裝置(LED)的晶粒.
    if LATIN_WORD.search(key):
        yield [part for part in LATIN_WORD.split(key) if part]


def find_first_indexes(text: str, index: KeyIndex, language: Language) -> dict[Units, int]:
    folded = FoldedText(text, IGNORED_IN_KEY)
    occurrences = list(index.find_keys(folded.text))
    for expansion, start in expand_ordinal_lists(folded.text, language):
        occurrences += [(key, start) for key, offset in index.find_keys(expansion) if offset == 0]
    subject_end = len(folded.text.rstrip("。."))
    first_indexes: dict[Units, int] = {}
    for key, start in sorted(occurrences, key=lambda occurrence: occurrence[1]):
        # A Japanese or Korean claim names its subject last.
        if start + len(key) == subject_end and language in (Language.JA, Language.KO):
            first_indexes[key] = -1
        elif key not in first_indexes:
            first_indexes[key] = folded.get_source_index(start)
    return first_indexes


def expand_ordinal_lists(text: str, language: Language) -> Iterator[tuple[str, int]]:
    """Yield 第1電極… and 第2電極… for 第1及び第2電極…, each with the list's index."""
    words = WORD_PATTERNS[language]
    separator = f"(?:{words['conjunctions']}{{1,2}}|(?P<range>{words['range_words']}))"
    for match in re.finditer(f"{ORDINAL}(?:{separator}{ORDINAL})+", text):
        noun = text[match.end() : match.end() + MAX_TERM_LENGTH]
        for ordinal in [ANY_ORDINAL] if match["range"] else re.findall(ORDINAL, match[0]):
            yield ordinal + noun, match.start()
