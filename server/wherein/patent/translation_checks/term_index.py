"""Finds glossary terms in a text, ignoring case, width, spacing and English plurals."""

import re
from collections.abc import Iterable, Iterator

from wherein.patent.languages import Language
from wherein.patent.terms.english_words import get_lemma
from wherein.patent.text.folding import fold_characters
from wherein.patent.text.patterns import NO_MATCH
from wherein.patent.text.spans import Span

WORD = re.compile(r"[^\W_]+")
SEPARATOR = r"[\s-]*+"


def build_term_key(text: str, language: Language) -> str:
    """Return the form of `text` that all its spellings share."""
    words = WORD.findall(fold_characters(text))
    return "".join(map(get_lemma, words) if language is Language.EN else words)


def build_term_pattern(term: str, language: Language) -> str:
    words = fold_characters(term).replace("-", " ").split()
    if language is not Language.EN:
        return SEPARATOR.join(map(re.escape, "".join(words)))
    *modifiers, noun = words
    singular = get_lemma(noun)
    forms = {noun, singular, f"{singular}s", f"{singular}es", f"{singular.removesuffix('y')}ies"}
    any_form = f"(?:{'|'.join(map(re.escape, sorted(forms)))})"
    return SEPARATOR.join([*map(re.escape, modifiers), any_form]) + "(?![a-z])"


class TermIndex:
    def __init__(self, terms: Iterable[str], language: Language) -> None:
        self.terms = sorted(filter(WORD.search, terms), key=len, reverse=True)
        # The empty group after each alternative identifies the term that matched.
        alternatives = "|".join(f"{build_term_pattern(term, language)}()" for term in self.terms)
        word_start = {Language.EN: "(?<![a-z])", Language.KO: "(?<![가-힣])"}.get(language, "")
        self.pattern = re.compile(f"{word_start}(?:{alternatives or NO_MATCH})")

    def find_terms(self, text: str) -> Iterator[tuple[str, Span]]:
        """The longest term wins, so "spring seat" is not also a mention of "spring"."""
        for match in self.pattern.finditer(fold_characters(text)):
            term, span = self.terms[(match.lastindex or 0) - 1], Span(*match.span())
            # The word "can" is no mention of the acronym "CAN".
            if not (term.isupper() and text[slice(*span)].islower()):
                yield term, span
