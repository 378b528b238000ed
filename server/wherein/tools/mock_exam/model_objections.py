"""Verifies the model's objections against the draft."""

from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.draft import Block
from wherein.tools.mock_exam.replies import ObjectionReply
from wherein.tools.mock_exam.schemas import DraftQuote, ModelObjection, ObjectedClaim
from wherein.tools.mock_exam.source import ExaminedDraft
from wherein.tools.mock_exam.statutes import Statutes
from wherein.tools.quote_lookup import look_up_quote, unwrap_lines


def verify_quote(
    quote: str, objected_claims: list[ParsedClaim], draft: ExaminedDraft
) -> DraftQuote | None:
    """Search the objected claims first, since other claims and the summary repeat their wording."""
    scopes: list[list[Block]] = [[*objected_claims], [*draft.claims, *draft.passages]]
    for blocks in scopes:
        if match := look_up_quote(quote, [block.text for block in blocks]):
            block = blocks[match.text_index]
            return DraftQuote(
                text=unwrap_lines(match.wording, draft.language),
                block_id=block.id,
                claim_number=block.number if isinstance(block, ParsedClaim) else None,
            )
    return None


def build_model_objections(
    replies: list[ObjectionReply], draft: ExaminedDraft, statutes: Statutes
) -> list[ModelObjection]:
    """Drop repeated objections, and those that name only claims that do not exist."""
    objections = []
    for reply in replies:
        claims = [claim for claim in draft.claims if claim.number in reply.claim_numbers]
        if reply.claim_numbers and not claims:
            continue
        objection = ModelObjection(
            severity=reply.severity,
            ground=reply.ground,
            statute=statutes[reply.ground],
            claims=[ObjectedClaim(number=claim.number, block_id=claim.id) for claim in claims],
            quote=verify_quote(reply.quote, claims, draft),
            title=reply.title,
            reason=reply.reason,
            response=reply.response,
        )
        if objection not in objections:
            objections.append(objection)
    return objections
