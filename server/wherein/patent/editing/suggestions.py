"""Applies a rewrite that the AI suggested."""

from wherein.core.schema import Schema
from wherein.patent.caching import open_cache_scope
from wherein.patent.checks import check_draft
from wherein.patent.draft import Block, Draft, Feature
from wherein.patent.editing.blocks import index_blocks, replace_draft_texts
from wherein.patent.editing.paragraphs import insert_paragraph
from wherein.patent.editing.text_edits import TextEdit, rebase_edit
from wherein.patent.findings import Finding


class Suggestion(Schema):
    """New text for `block_id`. With `after_id`, that block is a new paragraph."""

    block_id: str
    after_id: str | None
    base_text: str
    base_claim_ids: list[str]
    text: str
    explanation: str
    # What `text` recites and `base_text` does not, whether or not the draft already lists it.
    features: list[Feature]


def add_features(draft: Draft, block_id: str, features: list[Feature]) -> Draft:
    known = {feature.id: feature for feature in draft.features}
    added = [feature for feature in features if feature.id not in known]
    claims = []
    for claim in draft.claims:
        feature_ids = claim.feature_ids
        if claim.id == block_id:
            feature_ids = list(dict.fromkeys([*feature_ids, *(feature.id for feature in features)]))
        claims.append(claim.model_copy(update={"feature_ids": feature_ids}))
    return draft.model_copy(update={"claims": claims, "features": [*draft.features, *added]})


def apply_suggestion(draft: Draft, suggestion: Suggestion) -> Draft:
    block_id = suggestion.block_id
    if suggestion.after_id is None:
        edit = TextEdit(block_id, suggestion.base_text, suggestion.text, suggestion.base_claim_ids)
        draft = replace_draft_texts(draft, {block_id: rebase_edit(draft, edit)})
    elif block_id not in index_blocks(draft):
        paragraph = Block(id=block_id, text=suggestion.text)
        draft = insert_paragraph(draft, paragraph, suggestion.after_id, suggestion.base_claim_ids)
    return add_features(draft, block_id, suggestion.features)


@open_cache_scope()
def check_suggestion(draft: Draft, disclosure: str, suggestion: Suggestion) -> list[Finding]:
    """Return the findings in the suggested text, then those that it would cause elsewhere."""
    existing_ids = {finding.id for finding in check_draft(draft, disclosure).findings}
    findings = check_draft(apply_suggestion(draft, suggestion), disclosure).findings
    own_findings = [finding for finding in findings if finding.block_id == suggestion.block_id]
    return own_findings + [
        finding
        for finding in findings
        if finding.block_id != suggestion.block_id and finding.id not in existing_ids
    ]
