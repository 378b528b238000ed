from dev.samples.files import load_sample
from dev.samples.types import PromptData, ReplyBuilders
from wherein.patent.languages import Language

SAMPLE_PROBLEM_STATEMENTS: dict[Language, str] = {
    language: load_sample("discovery", language)["problemStatement"] for language in Language
}
# Strength against the weight of a moving object.
SAMPLE_CONTRADICTION = {"improving": 14, "worsening": 1}


def build_analysis(data: PromptData) -> object:
    analysis = load_sample("discovery", data["outputLanguage"])["analysis"]
    return analysis | {"contradiction": SAMPLE_CONTRADICTION}


def build_ideas(data: PromptData) -> object:
    """For another contradiction, relabel the same ideas with the principles selected for it."""
    numbers = [principle["number"] for principle in data["principles"]]
    directions = load_sample("discovery", data["outputLanguage"])["directions"]
    ideas = []
    for index, direction in enumerate(directions):
        idea = {name: direction[name] for name in ("principleNumber", "title", "summary")}
        if idea["principleNumber"] not in numbers:
            idea["principleNumber"] = numbers[index % len(numbers)]
        ideas.append(idea)
    return {"ideas": ideas}


def build_assessment(data: PromptData) -> object:
    directions = load_sample("discovery", data["outputLanguage"])["directions"]
    assessments = {direction["title"]: direction["assessment"] for direction in directions}
    return assessments[data["idea"]["title"]]


REPLY_BUILDERS: ReplyBuilders = {
    "discovery_analysis": build_analysis,
    "discovery_ideas": build_ideas,
    "discovery_assessment": build_assessment,
}
