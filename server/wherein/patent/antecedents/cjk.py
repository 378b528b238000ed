"""Chinese, Japanese and Korean back-references.

These languages need no indefinite article, so any earlier mention introduces a term.
"""

import re
from collections.abc import Iterator

from wherein.patent.antecedents.mentions import BackReference, ClaimMentions
from wherein.patent.languages import Language
from wherein.patent.terms.cjk import (
    IGNORED_IN_KEY,
    NOUN_SUFFIXES,
    Phrase,
    find_claim_phrases,
    get_key,
    get_term_text,
)
from wherein.patent.terms.cjk_patterns import MAX_TERM_LENGTH, ORDINAL
from wherein.patent.terms.key_index import KeyIndex, Units
from wherein.patent.terms.word_lists import WORD_LISTS, WORD_PATTERNS
from wherein.patent.text.folding import FoldedText, fold_characters
from wherein.patent.text.spans import Span

# Stands for every ordinal of a range such as 第1~第4.
ANY_ORDINAL = "#"
LEADING_ORDINAL = re.compile(f"^{ORDINAL}")
LATIN_WORD = re.compile("([a-z]{2}[a-z0-9]*)")
SUBJECT_LAST_LANGUAGES = (Language.JA, Language.KO)
AMBIGUOUS_PARTICLES = tuple(WORD_LISTS[Language.KO]["ambiguous_particles"])
# A Chinese verb and its object: 推压套筒.
MIN_PREDICATE_LENGTH = 4


def find_mentions(texts: tuple[str, ...], language: Language) -> list[ClaimMentions]:
    references = [
        list(find_references(text, phrases, language))
        for text, phrases in zip(texts, find_claim_phrases(texts, language), strict=True)
    ]
    index = KeyIndex(
        key
        for claim_references in references
        for reference in claim_references
        for key in reference.keys
    )
    return [
        ClaimMentions(claim_references, find_first_indexes(text, index, language))
        for text, claim_references in zip(texts, references, strict=True)
    ]


def find_references(
    text: str, phrases: list[Phrase], language: Language
) -> Iterator[BackReference]:
    idiom = re.compile(f"{WORD_PATTERNS[language]['idioms']}[0-9a-z]*|{ORDINAL}|[0-9]+")
    for phrase in phrases:
        if phrase.is_reference and not idiom.fullmatch(phrase.key):
            term = get_term_text(text, phrase)
            yield BackReference(
                span=Span(phrase.start, phrase.term_span.end),
                term=term,
                suggestion=f"一{term}" if language is Language.ZH_HANT else term,
                alternatives=list(get_alternatives(term, phrase.key, language)),
            )


def get_alternatives(term: str, key: str, language: Language) -> Iterator[list[str]]:
    for end in range(len(key), 0, -1):
        if can_end_term(key[:end], key[end:], language):
            yield [key[:end]]
            if LEADING_ORDINAL.match(key):
                yield [LEADING_ORDINAL.sub(ANY_ORDINAL, key[:end])]
    # An abbreviation is introduced apart from its noun: 發光裝置(LED)的晶粒.
    if len(parts := LATIN_WORD.split(fold_characters(term))) > 1:
        yield [part for part in map(get_key, parts) if part]


def can_end_term(prefix: str, remainder: str, language: Language) -> bool:
    """Return whether a phrase may be the term `prefix` followed by the words of `remainder`."""
    if not remainder:
        return True
    if not (noun := LEADING_ORDINAL.sub("", prefix)):
        return False
    if remainder in WORD_LISTS[language]["qualifiers"] or remainder.startswith(AMBIGUOUS_PARTICLES):
        return True
    if language not in NOUN_SUFFIXES:
        return False
    is_complete_noun = noun.endswith(NOUN_SUFFIXES[language])
    if (noun + remainder).endswith(NOUN_SUFFIXES[language]):
        return is_complete_noun and len(remainder) >= MIN_PREDICATE_LENGTH
    return is_complete_noun or len(noun) > 1


def find_first_indexes(text: str, index: KeyIndex, language: Language) -> dict[Units, int]:
    folded = FoldedText(text, IGNORED_IN_KEY)
    occurrences = list(index.find_keys(folded.text))
    for expansion, start in expand_ordinal_lists(folded.text, language):
        occurrences += [(key, start) for key, offset in index.find_keys(expansion) if offset == 0]
    subject_end = len(folded.text.rstrip("。."))
    first_indexes: dict[Units, int] = {}
    for key, start in sorted(occurrences, key=lambda occurrence: occurrence[1]):
        if language in SUBJECT_LAST_LANGUAGES and start + len(key) == subject_end:
            # The claim's subject is available to the whole claim.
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
        for ordinal in [ANY_ORDINAL] if match["range"] else set(re.findall(ORDINAL, match[0])):
            yield ordinal + noun, match.start()
