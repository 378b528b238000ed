"""Replies to the translation prompts."""

from typing import Any

from dev.samples.files import load_sample
from dev.samples.translation.parallel_texts import find_sample_translation, get_terms
from dev.samples.translation.placeholder import build_placeholder
from dev.samples.types import PromptData, ReplyBuilders
from wherein.patent.languages import Language
from wherein.patent.translation import Direction, Segment
from wherein.patent.translation_checks.term_index import TermIndex


def get_direction(data: PromptData) -> Direction:
    return Direction(Language(data["sourceLanguage"]), Language(data["outputLanguage"]))


def build_glossary(data: PromptData) -> dict[str, Any]:
    source, target = get_direction(data)
    targets = {name: get_terms(target)[numeral] for numeral, name in get_terms(source).items()}
    mentions = dict(TermIndex(targets, source).find_terms(data["text"]))
    return {
        "subject": load_sample("drafting", target)["title"],
        "terms": [{"source": term, "target": targets[term]} for term in mentions],
    }


def build_chunk(data: PromptData) -> dict[str, Any]:
    direction = get_direction(data)
    term_index = TermIndex(data["glossary"], direction.source)

    def translate_item(item: dict[str, Any]) -> str:
        if text := find_sample_translation(item["text"], *direction):
            return text
        segment = Segment(
            id="", kind=item["kind"], number=item["number"], source_text=item["text"], text=""
        )
        terms = [data["glossary"][term] for term, _ in term_index.find_terms(item["text"])]
        return build_placeholder(segment, direction, terms)

    items = [{"id": item["id"], "text": translate_item(item)} for item in data["segments"]]
    return {"segments": items}


REPLY_BUILDERS: ReplyBuilders = {
    "translation_glossary": build_glossary,
    "translation_chunk": build_chunk,
    "translation_repair": build_chunk,
}
