"""Marked sample output for text that has no sample translation.

It repeats the facts that the checks compare, and has a real translation's length, so that runs
succeed and the simulated provider takes a realistic time.
"""

from itertools import cycle

from dev.samples.files import load_sample
from wherein.patent.claims.references import get_parent_numbers
from wherein.patent.claims.renumbering import format_reference
from wherein.patent.translation import Direction, Segment
from wherein.patent.translation_checks.coverage import measure_content
from wherein.patent.translation_checks.number_mentions import Notation
from wherein.patent.translation_checks.numbers import find_numbers
from wherein.patent.translation_checks.references import find_segment_references
from wherein.patent.translation_checks.transitions import Transitions


def list_retained_facts(segment: Segment, direction: Direction) -> list[str]:
    source, target = direction
    references = find_segment_references(segment, direction).source
    facts = [
        value
        for mention in find_numbers(segment.source_text, source, references)
        if mention.notation is Notation.DIGITS
        for value in sorted(mention.readings[0])
    ]
    parent_numbers = get_parent_numbers(segment.source_text, source, segment.number or 0)
    if references and parent_numbers:
        facts.append(format_reference(parent_numbers, target))
    transitions = load_sample("translation", target)["placeholder"]["transitions"]
    spans_by_class = Transitions(segment.source_text, source).spans
    return [
        *(transitions[name] for name, spans in spans_by_class.items() for _ in spans),
        *dict.fromkeys(facts),
    ]


def build_placeholder(segment: Segment, direction: Direction, terms: list[str]) -> str:
    wording = load_sample("translation", direction.target)["placeholder"]
    facts = [*dict.fromkeys(terms), *list_retained_facts(segment, direction)]
    ending = wording["retained"].format("; ".join(facts)) if facts else ""
    expected_length = measure_content(segment.source_text, direction.source)
    text = wording["marker"]
    for sentence in cycle(wording["sentences"]):
        # Stop at the sentence boundary that is nearest to the expected length.
        half_sentence = sentence[: len(sentence) // 2]
        if measure_content(text + half_sentence + ending, direction.target) > expected_length:
            break
        text += f" {sentence}"
    return f"{text} {ending}".strip()
