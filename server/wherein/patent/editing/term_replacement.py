"""Replaces a term throughout a draft, at the matches that the user previewed."""

import re
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass

from wherein.core.limits import MAX_TERM_MATCH_COUNT
from wherein.core.schema import Schema
from wherein.patent.caching import open_cache_scope
from wherein.patent.draft import Block, Draft
from wherein.patent.editing.blocks import replace_draft_texts
from wherein.patent.editing.errors import EditError, EditErrorCode
from wherein.patent.editing.term_matching import find_substitutions
from wherein.patent.findings import compute_content_id
from wherein.patent.text.folding import fold_characters
from wherein.patent.text.scripts import HAN
from wherein.patent.text.spans import Span, replace_spans

CONTEXT_LENGTH = 36


class TermMatch(Schema):
    """`prefix`, `text` and `suffix` are consecutive parts of the block, cut with an ellipsis."""

    id: str
    block_id: str
    prefix: str
    text: str
    suffix: str
    replacement: str
    # Such a match is replaced only if the user selects it: 轴 (shaft) in 轴承 (bearing).
    is_inside_other_term: bool


@dataclass(frozen=True)
class Occurrence:
    block: Block
    span: Span
    replacement: str
    is_inside_other_term: bool

    @property
    def id(self) -> str:
        """Covers the block's text, so an outdated preview selects nothing."""
        return compute_content_id(f"{self.block.id}:{self.span.start}", self.block.text)


def list_enclosing_terms(draft: Draft, term: str) -> list[str]:
    """Han text has no word boundaries, so the draft's terms define them."""
    if not HAN.search(term):
        return []
    return [known.name for known in draft.terms if term in known.name and term != known.name]


def is_enclosed(text: str, span: Span, names: list[str]) -> bool:
    return any(
        name in text[max(0, span.end - len(name)) : span.start + len(name)] for name in names
    )


def find_occurrences(draft: Draft, term: str, replacement: str) -> list[Occurrence]:
    names = list_enclosing_terms(draft, term)
    occurrences: list[Occurrence] = []
    for block in draft.blocks:
        occurrences += [
            Occurrence(block, span, text, is_enclosed(block.text, span, names))
            for span, text in find_substitutions(block.text, term, replacement, draft.language)
        ]
        if len(occurrences) > MAX_TERM_MATCH_COUNT:
            message = f"term must have at most {MAX_TERM_MATCH_COUNT} matches"
            raise EditError(EditErrorCode.TOO_MANY_MATCHES, message, limit=MAX_TERM_MATCH_COUNT)
    return occurrences


def describe_occurrence(occurrence: Occurrence) -> TermMatch:
    text = occurrence.block.text
    start, end = occurrence.span
    prefix = text[max(0, start - CONTEXT_LENGTH) : start]
    suffix = text[end : end + CONTEXT_LENGTH]
    if start > CONTEXT_LENGTH:
        prefix = "…" + re.sub(r"^[A-Za-z]*\W*", "", prefix)
    if end + CONTEXT_LENGTH < len(text):
        suffix = re.sub(r"\s+[A-Za-z]*$", "", suffix) + "…"
    return TermMatch(
        id=occurrence.id,
        block_id=occurrence.block.id,
        prefix=prefix,
        text=text[start:end],
        suffix=suffix,
        replacement=occurrence.replacement,
        is_inside_other_term=occurrence.is_inside_other_term,
    )


@open_cache_scope()
def list_term_matches(draft: Draft, term: str, replacement: str) -> list[TermMatch]:
    return [describe_occurrence(item) for item in find_occurrences(draft, term, replacement)]


def rename_terms_and_features(draft: Draft, term: str, replacement: str) -> Draft:
    """Rename what the text no longer names, so that an AI addition stays marked."""
    claim_text = fold_characters("\n".join(claim.text for claim in draft.claims))
    draft_text = fold_characters("\n".join(block.text for block in draft.blocks))

    def update_name(name: str) -> dict[str, str]:
        substitutions = find_substitutions(name, term, replacement, draft.language)
        new_name = replace_spans(name, substitutions)
        is_renamed = (
            fold_characters(name) not in claim_text and fold_characters(new_name) in draft_text
        )
        return {"name": new_name if is_renamed else name}

    terms = [known.model_copy(update=update_name(known.name)) for known in draft.terms]
    features = [feature.model_copy(update=update_name(feature.name)) for feature in draft.features]
    return draft.model_copy(update={"terms": terms, "features": features})


@open_cache_scope()
def replace_term(
    draft: Draft, term: str, replacement: str, match_ids: Collection[str] | None = None
) -> Draft:
    """Without `match_ids`, replace every match that is not inside another term."""
    occurrences = find_occurrences(draft, term, replacement)
    if match_ids is None:
        selected = [item for item in occurrences if not item.is_inside_other_term]
    else:
        selected_ids = set(match_ids)
        selected = [item for item in occurrences if item.id in selected_ids]
        if len(selected) < len(selected_ids):
            message = f"only {len(selected)} of {len(selected_ids)} match_ids still exist"
            raise EditError(EditErrorCode.DOCUMENT_CHANGED, message)
    replacements = defaultdict(list)
    for item in selected:
        replacements[item.block.id].append((item.span, item.replacement))
    texts = {block.id: replace_spans(block.text, replacements[block.id]) for block in draft.blocks}
    return rename_terms_and_features(replace_draft_texts(draft, texts), term, replacement)
