"""Verifies the model's objections against the draft."""

from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.draft import Block
from wherein.patent.text.folding import collapse_whitespace
from wherein.patent.text.quotes import QuoteIndex
from wherein.tools.mock_exam.replies import ObjectionReply
from wherein.tools.mock_exam.schemas import DraftQuote, ModelObjection, ObjectedClaim
from wherein.tools.mock_exam.source import ExaminedDraft
from wherein.tools.mock_exam.statutes import Statutes


def verify_quote(
    quote: str, objected_claims: list[ParsedClaim], draft: ExaminedDraft
) -> DraftQuote | None:
    """Search the objected claims first, since other claims and the summary repeat their wording."""
    block: Block
    if match := QuoteIndex(claim.text for claim in objected_claims).find_quote(quote):
        block = objected_claims[match.text_index]
    elif match := draft.quote_index.find_quote(quote):
        block = draft.blocks[match.text_index]
    else:
        return None
    return DraftQuote(
        text=collapse_whitespace(match.wording, draft.language),
        block_id=block.id,
        claim_number=block.number if isinstance(block, ParsedClaim) else None,
    )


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
