"""Selects the parts of a draft that the model needs for one rewrite."""

from wherein.patent.checks import check_draft
from wherein.patent.draft import Draft
from wherein.patent.editing.blocks import BlockKind, number_blocks
from wherein.patent.editing.paragraphs import get_section
from wherein.tools.drafting.excerpts import select_excerpts
from wherein.tools.rewrite.schemas import RewriteInput

MAX_FINDING_COUNT = 30


def describe_surroundings(draft: Draft, paragraph_id: str) -> dict[str, object]:
    section = get_section(draft, paragraph_id)
    index = [paragraph.id for paragraph in section.paragraphs].index(paragraph_id)
    texts = [None, *(paragraph.text for paragraph in section.paragraphs), None]
    return {
        "section": section.kind,
        "previousParagraph": texts[index],
        "nextParagraph": texts[index + 2],
    }


def build_prompt_data(draft: Draft, disclosure: str, request: RewriteInput) -> dict[str, object]:
    target = number_blocks(draft)[request.block_id]
    findings = [
        {"code": finding.code, "excerpt": finding.excerpt, "params": finding.params}
        for finding in check_draft(draft, disclosure).findings
        if finding.block_id == request.block_id
    ]
    is_paragraph = target.kind is BlockKind.PARAGRAPH
    # What every rewrite of this draft shares comes first, for the provider's prefix cache.
    return {
        "disclosure": select_excerpts(disclosure, draft.features),
        "title": draft.title.text,
        "terms": draft.terms,
        "claims": [
            {"number": number, "text": claim.text}
            for number, claim in enumerate(draft.claims, start=1)
        ],
        **(describe_surroundings(draft, request.block_id) if is_paragraph else {}),
        "targetKind": target.kind,
        "targetNumber": target.number,
        "targetText": target.block.text,
        "findings": findings[:MAX_FINDING_COUNT],
        "action": request.action,
        "instruction": request.instruction,
    }
