"""English phrases that take "the" without referring back."""

import re

from wherein.patent.terms.english import MODIFIER_CLASSES, Phrase
from wherein.patent.terms.english_words import INHERENT_WORDS, WORDS, Token, has_suffix

# "the length and width of the arm"
OWNER = re.compile(r"(?:(?:,|,?\s(?:and|or))\s(?:the\s)?\w+){0,2}\s(?:of|thereof|between)\b")
# "the route of administration" is a new term, unlike "the lid of the box" or "the lid of claim 1".
DEFINING_COMPLEMENT = re.compile(r"\sof\s(?!(?:the|said|an?|each|any|one|either|claims?)\b)[a-z]")
# Not "portion", "section" or "projection", which name parts.
ABSTRACT_SUFFIX = re.compile(r"(?:ing|(?<!por)(?<!ec)tion|sion|ity|ness|ship)$")
# "the IEEE 802.11 standard", "the Hypertext Transfer Protocol", "the sequence of SEQ ID NO: 1"
NAMED_ENTITY = re.compile(
    r"(?:IEEE|ISO|IEC|ASTM|ANSI|JIS|3GPP)\b"
    r"|(?:[A-Z][\w.-]*+\s){1,4}(?i:protocol|standard)\b"
    r"|(?:[a-z]++\s){0,3}sequences?\s(?:of|(?:as\s)?(?:set\sforth|shown)\sin)\sSEQ\b"
)


def is_exempt(text: str, phrase: Phrase) -> bool:
    *modifiers, head = term = phrase.likely_term
    following = [*phrase.words, phrase.following][len(term)].text
    first_word = term[0].text.partition("-")[0]
    if first_word in WORDS["selecting_modifiers"] or first_word.endswith("most"):
        return True
    if NAMED_ENTITY.match(text, term[0].start):
        return True
    # "the selected one of the keys"
    if head.word_class in MODIFIER_CLASSES and following.startswith("one"):
        return True
    if not modifiers and {head.lemma, f"{head.lemma}_{following}"} & WORDS["idioms"]:
        return True
    if not modifiers and DEFINING_COMPLEMENT.match(text, head.end):
        return True
    has_owner = OWNER.match(text, head.end) is not None
    return (has_owner or head.lemma == "direction") and is_inherent_property(term)


def is_inherent_property(term: list[Token]) -> bool:
    """Return whether any element has `term` without introducing it (MPEP 2173.05(e))."""
    *modifiers, head = term
    is_inherent_head = head.lemma in INHERENT_WORDS or has_suffix(head, ABSTRACT_SUFFIX)
    return is_inherent_head and all(modifier.text in INHERENT_WORDS for modifier in modifiers)
