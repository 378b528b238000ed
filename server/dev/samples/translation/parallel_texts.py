"""The texts that exist in all five languages: this tool's own, and the drafting sample's."""

from functools import cache

from dev.samples.files import load_sample
from wherein.patent.claims.references import find_claim_references, get_parent_numbers
from wherein.patent.claims.renumbering import renumber_references
from wherein.patent.languages import Language
from wherein.patent.layout import SECTION_HEADINGS, format_claim_label, format_paragraph_label
from wherein.patent.translation_checks.term_index import build_term_key

# The other parts of the drafting sample differ by office.
ALIGNED_PARTS = ("technical_field", "background", "overview", "operation", "variations")
SAMPLE_DRAFT_CLAIM_COUNT = 3
FIRST_PARAGRAPH_NUMBER = 15


def get_terms(language: Language) -> dict[str, str]:
    """Return the name of each part by its reference numeral."""
    return dict(load_sample("drafting", language)["terms"])


@cache
def list_parallel_texts(language: Language) -> dict[tuple[str, int], str]:
    """Return the texts by a key that is the same in every language."""
    draft, sample = load_sample("drafting", language), load_sample("translation", language)
    groups = {
        **{name: sample[name] for name in ("headings", "claims", "paragraphs")},
        **{f"{kind}_heading": [text] for kind, text in SECTION_HEADINGS[language].items()},
        **{name: [claim["text"] for claim in claims] for name, claims in draft["claims"].items()},
        **{name: draft["parts"][name] for name in ALIGNED_PARTS},
        **{f"topic_{index}": texts for index, texts in enumerate(draft["parts"]["topic"])},
        "disclosure": draft["disclosure"].split("\n\n"),
    }
    return {
        (name, index): text for name, texts in groups.items() for index, text in enumerate(texts)
    }


def build_lookup_key(text: str, language: Language) -> str:
    """Ignore claim references, because a draft renumbers the sample's claims."""
    for reference in reversed(find_claim_references(text, language)):
        text = text[: reference.span.start] + text[reference.span.end :]
    return build_term_key(text, language)


@cache
def index_translations(source: Language, target: Language) -> dict[str, str]:
    target_texts = list_parallel_texts(target)
    return {
        build_lookup_key(text, source): target_texts[key]
        for key, text in list_parallel_texts(source).items()
        if key in target_texts
    }


def find_sample_translation(text: str, source: Language, target: Language) -> str | None:
    translation = index_translations(source, target).get(build_lookup_key(text, source))
    if translation is None:
        return None
    parent_numbers = get_parent_numbers(text, source, 0)
    number_map = dict.fromkeys(get_parent_numbers(translation, target, 0), parent_numbers)
    return renumber_references(translation, target, number_map) if parent_numbers else translation


def build_sample_text(language: Language) -> str:
    """Return four claims and three paragraphs, as a user would paste them."""
    draft, sample = load_sample("drafting", language), load_sample("translation", language)
    draft_claims = [
        claim["text"] for claim in draft["claims"]["product"][:SAMPLE_DRAFT_CLAIM_COUNT]
    ]
    claims = [
        f"{format_claim_label(number, language)} {text}"
        for number, text in enumerate([*draft_claims, *sample["claims"]], start=1)
    ]
    paragraphs = [
        f"{format_paragraph_label(number, language)} {text}"
        for number, text in enumerate(sample["paragraphs"], start=FIRST_PARAGRAPH_NUMBER)
    ]
    claims_heading, description_heading, *_ = sample["headings"]
    return "\n\n".join([claims_heading, *claims, description_heading, *paragraphs])
