"""The fixed words of a new dependent claim, in each office's style."""

import re
from dataclasses import dataclass

from wherein.core.schema import Schema
from wherein.patent.claims.renumbering import format_reference
from wherein.patent.draft import Draft
from wherein.patent.editing.dependencies import ClaimGraph
from wherein.patent.languages import Language

# The subject of a claim lies within this many characters of its start or end.
SUBJECT_WINDOW_LENGTH = 200


class ClaimTemplate(Schema):
    """The user types between `prefix` and `suffix`."""

    prefix: str
    suffix: str


@dataclass(frozen=True, kw_only=True)
class ClaimStyle:
    prefix: str
    suffix: str
    # Group 1 of each pattern is the subject of the claim.
    dependent_subject: str
    independent_subject: str
    is_subject_last: bool = False


CLAIM_STYLES = {
    Language.EN: ClaimStyle(
        prefix="The {subject} of {reference}, wherein ",
        suffix=".",
        dependent_subject=(
            r"^The ((?:[^,:;]|,\d)+?),?"
            r" (?:of|according to|as \w+ in) (?:any|one|either|claim|the prec)"
        ),
        independent_subject=(
            r"^(?:An? |(?=One or more |Use ))([^:;\n]+?)(?:[,.](?!\d)|[:;\n]|$"
            r"| (?:for|of|with|that|which|comprising|consisting|having|including|containing"
            r"|storing|\w+ed (?:to|by|in|on|for|from|with))\b)"
        ),
    ),
    Language.ZH_HANS: ClaimStyle(
        prefix="根据{reference}所述的{subject}，其特征在于，",
        suffix="。",
        dependent_subject=r"^(?:根据|如|按照)[^，,]*?所述的?([^，,：。]+)",
        independent_subject=r"^一种(?:[^，,：。]*(?<!目)的)?([^，,：。]+)",
    ),
    Language.ZH_HANT: ClaimStyle(
        prefix="如{reference}所述之{subject}，其中",
        suffix="。",
        dependent_subject=r"^(?:如|根據|依據)[^，,]*?[之的]([^，,：。]+)",
        independent_subject=r"^一種(?:[^，,：。]*(?<!目)[之的])?([^，,：。]+)",
    ),
    Language.KO: ClaimStyle(
        prefix="{reference}에 있어서,\n",
        suffix=", {subject}.",
        dependent_subject=r"(?s).*(?:[,\n]|(?:[는된한용]|[어가]진)\s)\s*([^,.\n]+)\.?$",
        independent_subject=r"(?s).*(?:[,\n]|(?:[는된한용]|[어가]진)\s)\s*([^,.\n]+)\.?$",
        is_subject_last=True,
    ),
    Language.JA: ClaimStyle(
        prefix="",
        suffix="、{reference}に記載の{subject}。",
        dependent_subject=r"記載の([^、，。]+)。?$",
        independent_subject=r"(?s).*(?:[、，\n]|含む|[えすなれあせい]る|[えれし]た|用の|ための)([^、，。\n]+)。?$",
        is_subject_last=True,
    ),
}


def match_subject(pattern: str, text: str, style: ClaimStyle) -> str | None:
    text = text.strip()
    window = (
        text[-SUBJECT_WINDOW_LENGTH:] if style.is_subject_last else text[:SUBJECT_WINDOW_LENGTH]
    )
    match = re.search(pattern, window)
    return match[1].strip() if match else None


def find_subject(draft: Draft, graph: ClaimGraph, number: int) -> str:
    """Prefer the name that existing dependent claims use; the title is the fallback."""
    style = CLAIM_STYLES[draft.language]
    for candidate in [number, *graph.list_children(number)]:
        text = draft.claims[candidate - 1].text
        if subject := match_subject(style.dependent_subject, text, style):
            return subject
    text = draft.claims[number - 1].text
    subject = match_subject(style.independent_subject, text, style) or draft.title.text
    # "One or more media" has no article before it.
    return (
        subject[:1].lower() + subject[1:]
        if text.isascii() and text.startswith(subject)
        else subject
    )


def build_dependent_template(draft: Draft, graph: ClaimGraph, parent_number: int) -> ClaimTemplate:
    style = CLAIM_STYLES[draft.language]
    values = {
        "subject": find_subject(draft, graph, parent_number),
        "reference": format_reference([parent_number], draft.language),
    }
    return ClaimTemplate(prefix=style.prefix.format(**values), suffix=style.suffix.format(**values))
