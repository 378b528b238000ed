"""Splits English text into phrases, and estimates where the term of each phrase ends."""

from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property
from itertools import pairwise

from wherein.patent.caching import cache_in_scope
from wherein.patent.terms.english_words import WORDS, Token, WordClass, tokenize_text
from wherein.patent.text.spans import Span

# Bounds the work per phrase.
MAX_PHRASE_LENGTH = 10
TEXT_BOUNDARY = Token(".", ".", WordClass.BOUNDARY, 0, 0)
INDEFINITE_ARTICLES = ("a", "an")
NOUN_FOLLOWERS = WORDS["auxiliaries"] | {"of", "("}
DELIMITER_CLASSES = (WordClass.BOUNDARY, WordClass.QUANTIFIER)
MODIFIER_CLASSES = (WordClass.ADJECTIVE, WordClass.ADVERB, WordClass.PARTICIPLE)


class Likelihood(Enum):
    IMPOSSIBLE = auto()
    POSSIBLE = auto()
    LIKELY = auto()


@dataclass
class Phrase:
    """Consecutive content words: a term, and sometimes its verb ("spring urges")."""

    words: list[Token]
    previous: Token  # The token before the words and their quantifiers, often an article.
    before_previous: Token
    following: Token
    is_quantified: bool

    @property
    def is_reference(self) -> bool:
        return self.previous.text in WORDS["markers"]

    @property
    def is_indefinite(self) -> bool:
        return self.previous.text in INDEFINITE_ARTICLES

    @property
    def is_subject(self) -> bool:
        return self.before_previous.text in WORDS["subordinators"]

    @property
    def may_be_subject(self) -> bool:
        return self.before_previous.text in (",", ";", ":", "and")

    @property
    def precedes_object(self) -> bool:
        following = self.following
        return (
            following.text in WORDS["determiners"] or following.word_class is WordClass.QUANTIFIER
        )

    @cached_property
    def rated_terms(self) -> list[tuple[list[Token], Likelihood]]:
        prefixes = [
            (self.words[:end], rate_term_end(self, end)) for end in range(1, len(self.words))
        ]
        return [*prefixes, (self.words, Likelihood.LIKELY)]

    @property
    def possible_terms(self) -> list[list[Token]]:
        return [term for term, rating in self.rated_terms if rating is not Likelihood.IMPOSSIBLE]

    @cached_property
    def likely_term(self) -> list[Token]:
        return next(term for term, rating in self.rated_terms if rating is Likelihood.LIKELY)


# The antecedent check, the term check and the analysis read the same claims in turn.
@cache_in_scope
def find_claim_phrases(texts: tuple[str, ...]) -> list[list[Phrase]]:
    return [find_phrases(text) for text in texts]


def find_phrases(text: str) -> list[Phrase]:
    tokens = [TEXT_BOUNDARY, *tokenize_text(text), TEXT_BOUNDARY]
    delimiters = [i for i, token in enumerate(tokens) if token.word_class in DELIMITER_CLASSES]
    phrases = []
    previous_index = 0
    for start, end in pairwise(delimiters):
        if tokens[start].word_class is WordClass.BOUNDARY:
            previous_index = start
        if words := tokens[start + 1 : end]:
            phrase = Phrase(
                words=words[:MAX_PHRASE_LENGTH],
                previous=tokens[previous_index],
                before_previous=tokens[previous_index - 1],
                following=tokens[end],
                is_quantified=previous_index != start,
            )
            phrases.append(phrase)
            previous_index = end - 1
    return phrases


def rate_term_end(phrase: Phrase, end: int) -> Likelihood:
    """Rate whether the term of `phrase` ends before `phrase.words[end]`."""
    head, word, *rest = phrase.words[end - 1 :]
    is_last = all(token.word_class is WordClass.ADVERB or is_postmodifier(token) for token in rest)
    if head.word_class in MODIFIER_CLASSES:
        return Likelihood.IMPOSSIBLE
    if head.text.endswith(("'s", "’s")) or word.word_class in (WordClass.VERB, WordClass.ADVERB):
        return Likelihood.LIKELY
    if word.word_class in (WordClass.PARTICIPLE, WordClass.ABBREVIATION) or is_postmodifier(word):
        # Or a compound modifier: "a spring loaded pin".
        return Likelihood.POSSIBLE if rest and is_noun(rest[0]) else Likelihood.LIKELY
    if not rest and phrase.following.text in NOUN_FOLLOWERS:
        return Likelihood.IMPOSSIBLE
    if head.word_class is WordClass.PLURAL:
        # Or a plural modifier: "a communications module".
        return Likelihood.POSSIBLE if phrase.is_indefinite else Likelihood.LIKELY
    if word.word_class is WordClass.GERUND:
        return rate_end_before_gerund(phrase, word, is_last)
    if word.word_class is WordClass.PLURAL:
        return rate_end_before_plural(phrase, word, rest)
    if word.text in WORDS["ambiguous_verbs"] and (is_last or phrase.may_be_subject):
        return Likelihood.LIKELY if is_last and phrase.precedes_object else Likelihood.POSSIBLE
    return Likelihood.POSSIBLE if not rest and phrase.precedes_object else Likelihood.IMPOSSIBLE


def rate_end_before_gerund(phrase: Phrase, gerund: Token, is_last: bool) -> Likelihood:
    """Tell "a memory storing instructions" from "an image processing unit"."""
    if not is_last:
        last_word = phrase.words[-1]
        if last_word.word_class is WordClass.PLURAL or last_word.text in WORDS["mass_nouns"]:
            return Likelihood.LIKELY if phrase.is_indefinite else Likelihood.POSSIBLE
        can_take_participle = phrase.may_be_subject or not phrase.is_reference
        return Likelihood.POSSIBLE if can_take_participle else Likelihood.IMPOSSIBLE
    if gerund.text in WORDS["gerund_nouns"] and not phrase.precedes_object:
        has_direction = phrase.following.text in WORDS["directional_prepositions"]
        return Likelihood.POSSIBLE if has_direction else Likelihood.IMPOSSIBLE
    return Likelihood.LIKELY


def rate_end_before_plural(phrase: Phrase, plural: Token, rest: list[Token]) -> Likelihood:
    """Tell "the sleeve slides along" from "the side walls extend"."""
    if rest and rest[0].word_class is WordClass.VERB:
        return Likelihood.IMPOSSIBLE
    if rest:
        is_verb = is_noun(rest[0]) and rest[0].text not in WORDS["ambiguous_verbs"]
    else:
        is_predicate = phrase.is_subject and phrase.following.text not in WORDS["conjunctions"]
        is_verb = is_predicate or phrase.precedes_object
    if is_verb or phrase.is_indefinite:
        return Likelihood.LIKELY
    if rest or phrase.following.text.isalnum() or plural.lemma in WORDS["ambiguous_verbs"]:
        return Likelihood.POSSIBLE
    return Likelihood.IMPOSSIBLE


def is_postmodifier(token: Token) -> bool:
    if token.text.endswith(("able", "ible")):
        return token.text not in WORDS["nouns"]
    return token.text in WORDS["postmodifiers"]


def is_noun(token: Token) -> bool:
    is_nominal = token.word_class in (WordClass.NOUN, WordClass.PLURAL)
    return (is_nominal and not is_postmodifier(token)) or token.text in WORDS["gerund_nouns"]


def get_span(words: list[Token]) -> Span:
    return Span(words[0].start, words[-1].end)
