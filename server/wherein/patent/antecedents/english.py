"""English back-references ("the", "said") and the wording that gives them an antecedent."""

import re
from collections.abc import Iterator
from itertools import combinations, pairwise

import snowballstemmer

from wherein.patent.antecedents.english_exemptions import is_exempt
from wherein.patent.antecedents.mentions import BackReference, ClaimMentions
from wherein.patent.caching import cache_in_scope
from wherein.patent.terms.english import MODIFIER_CLASSES, Phrase, find_claim_phrases, get_span
from wherein.patent.terms.english_words import WORDS, Token, WordClass, has_suffix
from wherein.patent.terms.inflection import choose_article
from wherein.patent.terms.key_index import Units
from wherein.patent.text.spans import Span

CONNECTOR = r",?\s+(?:(?:and/or|and|or|through)\s+)?"
CONJUNCTION = re.compile(rf"{CONNECTOR}(?P<article>(?:the|said|an?)\s+)?")
MAX_CONJUNCT_COUNT = 6
ACTION_SUFFIX = re.compile(r"(?:ing|ion|ment|ance|ence|ity|ness|al|ison|ysis)$")
# Snowball alone keeps "transmit" and "transmission" apart.
STEM_LENGTH = 6


def find_mentions(texts: tuple[str, ...]) -> list[ClaimMentions]:
    return list(map(find_claim_mentions, texts, find_claim_phrases(texts)))


def find_claim_mentions(text: str, phrases: list[Phrase]) -> ClaimMentions:
    references = []
    first_indexes: dict[Units, int] = {}
    for index, phrase in enumerate(phrases):
        shared_words = find_shared_words(text, phrases[index : index + MAX_CONJUNCT_COUNT])
        terms = phrase.possible_terms
        terms += [phrase.words + shared_words[start:] for start in range(len(shared_words))]
        if phrase.is_reference and not is_exempt(text, phrase):
            references.append(create_reference(text, phrase, terms, shared_words))
        for key in get_introduced_keys(phrase, terms):
            first_indexes.setdefault(key, phrase.words[0].start)
    return ClaimMentions(references, first_indexes)


def find_shared_words(text: str, phrases: list[Phrase]) -> list[Token]:
    """Return the words that `phrases[0]` omits: "arms" in "first, second and third arms"."""
    for phrase, conjunct in pairwise(phrases):
        last_word = phrase.words[-1]
        conjunction = CONJUNCTION.fullmatch(text, last_word.end, conjunct.words[0].start)
        if not conjunction:
            break
        if conjunction["article"] and last_word.word_class is not WordClass.ADJECTIVE:
            break
        if shared_words := conjunct.likely_term[1:]:
            return shared_words
    return []


def get_introduced_keys(phrase: Phrase, terms: list[list[Token]]) -> Iterator[Units]:
    # "a fan unit" may become "the fan".
    short_terms = [t[:-1] for t in terms if len(t) > 1 and t[-1].lemma in WORDS["optional_heads"]]
    for term in terms + short_terms:
        # A back-reference may omit modifiers, so a key is the head with up to two of them.
        *modifiers, head = (word.lemma for word in term)
        for count in range(3):
            for subset in combinations(modifiers, count):
                yield join_lemmas(*subset, head)
    yield from (get_stem_key(word.text) for word in phrase.words)


def get_required_keys(term: list[Token]) -> list[Units]:
    *modifiers, head = (word.lemma for word in term)
    if len(modifiers) < 2:
        return [join_lemmas(*modifiers, head)]
    return [join_lemmas(*pair, head) for pair in pairwise(modifiers)]


def get_alternatives(term: list[Token]) -> Iterator[list[Units]]:
    modifiers = term[:-1]
    yield get_required_keys(term)
    # "the quick change tool holder" follows "a quick-change tool holder".
    yield [join_lemmas(*(word.lemma for word in term))]
    # "the adjacent cells" follows "cells".
    if modifiers and modifiers[0].text in WORDS["optional_modifiers"]:
        yield get_required_keys(term[1:])
    # "the filtered signal" follows "filtering a signal".
    derived = [w for w in modifiers if w.word_class in (WordClass.PARTICIPLE, WordClass.ADVERB)]
    if derived:
        remainder = [word for word in term if word not in derived]
        yield [*(get_stem_key(word.text) for word in derived), *get_required_keys(remainder)]
    # "the comparing", "the comparing step" and "the comparison" follow "compare".
    if has_suffix(term[0], ACTION_SUFFIX) and all(w.lemma in ("step", "means") for w in term[1:]):
        yield [get_stem_key(term[0].text)]
    # "the fluid temperature" follows "a temperature of a fluid".
    for index, modifier in enumerate(modifiers, 1):
        if modifier.word_class is not WordClass.ADJECTIVE:
            yield [*get_required_keys(term[:index]), *get_required_keys(term[index:])]


def create_reference(
    text: str, phrase: Phrase, terms: list[list[Token]], shared_words: list[Token]
) -> BackReference:
    words = phrase.likely_term
    if shared_words and words[-1].word_class in MODIFIER_CLASSES:
        terms = [term for term in terms if term != words]
        words = words + shared_words
    start, end = get_span(words)
    name = " ".join(text[start:end].split())
    return BackReference(
        span=Span(phrase.previous.start, end),
        term=name,
        suggestion=add_article(name, words[-1]),
        alternatives=[keys for term in terms for keys in get_alternatives(term)],
    )


def add_article(name: str, head: Token) -> str:
    if head.word_class is WordClass.PLURAL or head.text in WORDS["mass_nouns"]:
        return name
    return f"{choose_article(name)} {name}"


def join_lemmas(*lemmas: str) -> str:
    # Without a separator, "work piece", "work-piece" and "workpiece" are one key.
    return "".join(lemmas)


@cache_in_scope
def get_stem_key(word: str) -> str:
    # A stemmer holds state, so threads cannot share one.
    return f"{snowballstemmer.stemmer('english').stemWord(word)[:STEM_LENGTH]}*"
