"""Replies to the drafting prompts."""

from typing import Any

from dev.samples.files import load_sample
from dev.samples.types import PromptData, ReplyBuilders
from wherein.core.limits import MAX_DESCRIPTION_LENGTH
from wherein.patent.checks.additions import find_feature_name
from wherein.patent.languages import Language
from wherein.patent.layout import localize_digits
from wherein.patent.text.sentences import split_clauses

# The Korean topic particle depends on whether the spoken number ends in a vowel.
KOREAN_VOWEL_FINAL_DIGITS = (2, 4, 5, 9)


def get_sample(data: PromptData) -> dict[str, Any]:
    return load_sample("drafting", data["outputLanguage"])


def build_captions(data: PromptData, figure_count: int) -> list[str]:
    captions = [
        get_sample(data)["figure"].format(
            number=number, particle="는" if number % 10 in KOREAN_VOWEL_FINAL_DIGITS else "은"
        )
        for number in range(1, figure_count + 1)
    ]
    return [localize_digits(caption, Language(data["outputLanguage"])) for caption in captions]


def build_feature(feature: dict[str, str], disclosure: str) -> dict[str, str | None]:
    """For a disclosure other than the sample's, quote its clause that names the feature."""
    name, quote = feature["name"], feature.get("quote")
    if quote is None or quote not in disclosure:
        clauses = split_clauses(disclosure[:MAX_DESCRIPTION_LENGTH])
        quote = next((clause for clause in clauses if find_feature_name(name, clause)), None)
    return {"name": name, "quote": quote}


def build_topics(data: PromptData) -> dict[str, Any]:
    topics = [
        {
            "name": topic["name"],
            "features": [
                build_feature(feature, data["disclosure"]) for feature in topic["features"].values()
            ],
        }
        for topic in get_sample(data)["topics"]
    ]
    return {"topics": topics}


def build_outline(data: PromptData) -> dict[str, Any]:
    sample = get_sample(data)
    return {key: sample[key] for key in ("problem", "inventiveConcept", "subjects", "title")} | {
        "terms": [{"name": name, "numeral": numeral} for numeral, name in sample["terms"].items()],
        "figures": build_captions(data, data["imageCount"]),
    }


def build_claims(data: PromptData) -> dict[str, Any]:
    sample = get_sample(data)
    category = "product" if data["subject"] == sample["subjects"][0] else "method"
    feature_keys = [key for topic in sample["topics"] for key in topic["features"]]
    feature_ids = {
        key: feature["id"] for key, feature in zip(feature_keys, data["features"], strict=False)
    }
    claims = [
        {
            "number": number,
            "text": claim["text"],
            "featureIds": [feature_ids[key] for key in claim["features"]],
            "otherFeatures": [],
        }
        for number, claim in enumerate(sample["claims"][category], start=1)
    ]
    return {"claims": claims[: data["claimCount"]]}


def build_repair(data: PromptData) -> dict[str, Any]:
    numbers = {problem["number"] for problem in data["problems"]}
    claims = build_claims(data)["claims"]
    return {"claims": [claim for claim in claims if claim["number"] in numbers]}


def build_part(data: PromptData) -> dict[str, Any]:
    if data["part"] == "drawings":
        return {"paragraphs": build_captions(data, len(data["figures"]))}
    paragraphs = get_sample(data)["parts"][data["part"]]
    if data["topic"]:
        paragraphs = paragraphs[data["topics"].index(data["topic"]["name"])]
    return {"paragraphs": paragraphs}


REPLY_BUILDERS: ReplyBuilders = {
    "drafting_outline": build_outline,
    "drafting_topics": build_topics,
    "drafting_claims": build_claims,
    "drafting_repair": build_repair,
    "drafting_section": build_part,
    "drafting_description": build_part,
    "drafting_abstract": lambda data: {"paragraphs": get_sample(data)["abstract"]},
    "drafting_questions": lambda data: {"questions": get_sample(data)["questions"]},
}
