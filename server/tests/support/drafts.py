"""Small drafts. Claims have the IDs c1, c2, …, and paragraphs p1, p2, …."""

from wherein.patent.draft import Block, Claim, Draft, Section, SectionKind
from wherein.patent.languages import Language

CLAIMS = (
    "An arm comprising a boom and a sleeve.",
    "The arm of claim 1, further comprising a spring.",
    "The arm of claim 2, wherein the spring is coiled.",
    "The arm of claim 1, further comprising a pin.",
    "The arm of claim 4, wherein the pin is hollow.",
)
PARAGRAPHS = ("An arm has a boom and a sleeve.", "A spring is coiled.", "A pin is hollow.")


def build_draft(
    claims=CLAIMS,
    paragraphs=PARAGRAPHS,
    language=Language.EN,
    background="…",
    feature_ids=None,
    **fields,
):
    """`feature_ids` maps a claim number to the IDs of its features."""
    feature_ids = feature_ids or {}
    sections = [
        Section(kind=SectionKind.BACKGROUND, paragraphs=[Block(id="background", text=background)]),
        Section(
            kind=SectionKind.DETAILED_DESCRIPTION,
            paragraphs=[
                Block(id=f"p{number}", text=text) for number, text in enumerate(paragraphs, 1)
            ],
        ),
    ]
    return Draft(
        language=language,
        title=Block(id="title", text="Folding arm"),
        abstract=Block(id="abstract", text="An arm folds."),
        claims=[
            Claim(id=f"c{number}", text=text, feature_ids=feature_ids.get(number, []))
            for number, text in enumerate(claims, 1)
        ],
        sections=sections,
        **{"terms": [], "features": [], "figures": [], "questions": []} | fields,
    )


def list_texts(blocks):
    return [block.text for block in blocks]


def list_ids(blocks):
    return [block.id for block in blocks]
