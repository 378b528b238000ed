from wherein.core.errors import ApiError
from wherein.core.limits import MAX_RUN_TEXT_LENGTH
from wherein.core.text_length import validate_text_length
from wherein.patent.claims.parser import parse_claims, parse_draft_claims
from wherein.patent.draft import Draft
from wherein.patent.text.scripts import detect_language
from wherein.tools.context import Sources
from wherein.tools.mock_exam.schemas import MockExamInput
from wherein.tools.mock_exam.source import get_draft_text, list_pending_claims


def validate_source_count(tool_input: MockExamInput, sources: Sources) -> None:
    pasted_text = (tool_input.draft_text or "").strip()
    count = sum(map(bool, [pasted_text, sources.attachments, sources.prior_draft]))
    if count != 1:
        message = f"exactly one of draftText, attachmentIds and draftRunId is required, got {count}"
        raise ApiError(422, "one_draft_required", message)


def validate_draft_length(draft: Draft) -> None:
    """A document may be edited past the limit on a run's text."""
    length = sum(len(block.text) for block in draft.blocks)
    validate_text_length(length, MAX_RUN_TEXT_LENGTH)


def validate_mock_exam(tool_input: MockExamInput, sources: Sources) -> None:
    validate_source_count(tool_input, sources)
    if sources.prior_draft:
        draft = sources.prior_draft.draft
        validate_draft_length(draft)
        claims = parse_draft_claims(draft.claims, draft.language)
    else:
        text = get_draft_text(tool_input, sources)
        claims = parse_claims(text, detect_language(text))
    if not list_pending_claims(claims):
        raise ApiError(422, "no_claims_found", "the draft contains no pending claim")
