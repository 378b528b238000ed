"""Asks the model for new wording of one block, or for a paragraph that supports a claim."""

import asyncio
from dataclasses import dataclass
from functools import partial
from uuid import uuid4

from wherein.core.limits import MAX_BLOCK_LENGTH
from wherein.integrations.language_model import LanguageModel
from wherein.patent.analysis import analyze_claims
from wherein.patent.claims.references import get_parent_numbers
from wherein.patent.draft import Block, Draft
from wherein.patent.editing.blocks import get_block, get_claim_number
from wherein.patent.editing.suggestions import Suggestion
from wherein.tools.context import ToolContext
from wherein.tools.drafting.normalization import normalize_claim, normalize_paragraphs
from wherein.tools.generation import Prompt, generate_reply
from wherein.tools.rewrite.features import create_addition, find_added_clause, list_added_features
from wherein.tools.rewrite.prompt_data import build_prompt_data
from wherein.tools.rewrite.schemas import RewriteAction, RewriteInput, RewriteReply
from wherein.tools.verification import find_language_problems

BLOCK_PROMPT = Prompt("rewrite", "block", RewriteReply)
SUPPORT_PROMPT = Prompt("rewrite", "support", RewriteReply)


@dataclass(frozen=True)
class RewriteTask:
    draft: Draft
    disclosure: str
    request: RewriteInput

    @property
    def is_support(self) -> bool:
        return self.request.action is RewriteAction.SUPPORT

    @property
    def writes_claim(self) -> bool:
        return self.request.block_id in self.draft.claim_ids and not self.is_support


def validate_target(task: RewriteTask) -> None:
    """Raise MissingBlockError unless the block exists and the action applies to it."""
    if task.request.action is RewriteAction.INSTRUCTION:
        get_block(task.draft, task.request.block_id)
    else:
        get_claim_number(task.draft, task.request.block_id)


def normalize_text(task: RewriteTask, reply: RewriteReply) -> str:
    if task.writes_claim:
        return normalize_claim(reply.text)
    return "\n".join(normalize_paragraphs([reply.text], task.draft.language))


def find_dependency_problems(task: RewriteTask, text: str) -> list[str]:
    draft = task.draft
    number = get_claim_number(draft, task.request.block_id)
    old_parents = get_parent_numbers(draft.claims[number - 1].text, draft.language, number)
    parents = get_parent_numbers(text, draft.language, number)
    earlier_numbers = set(range(1, number))
    if not earlier_numbers.issuperset(parents):
        return [f"Claim {number} may cite only earlier claims."]
    is_dependency_fixed = (
        task.request.action is not RewriteAction.INSTRUCTION
        and earlier_numbers.issuperset(old_parents)
    )
    if is_dependency_fixed and parents != old_parents:
        return [f"The claim must cite exactly the claims that it cited before: {old_parents}."]
    return []


def find_problems(task: RewriteTask, reply: RewriteReply) -> list[str]:
    text = normalize_text(task, reply)
    if not 0 < len(text) <= MAX_BLOCK_LENGTH:
        return [f"The text must have between 1 and {MAX_BLOCK_LENGTH} characters."]
    if problems := find_language_problems([text], task.draft.language):
        return problems
    return find_dependency_problems(task, text) if task.writes_claim else []


def choose_preceding_paragraph(draft: Draft, claim_id: str) -> str:
    """Support follows the last paragraph of the detailed description on the claim or its parent."""
    claims = analyze_claims(draft)
    claim = claims[get_claim_number(draft, claim_id) - 1]
    paragraph_ids = [paragraph.id for paragraph in draft.sections[-1].paragraphs]
    for related in [claim, *(other for other in claims if other.number in claim.parent_numbers)]:
        for paragraph_id in reversed(paragraph_ids):
            if paragraph_id in related.paragraph_ids:
                return paragraph_id
    return paragraph_ids[-1]


def build_suggestion(task: RewriteTask, reply: RewriteReply) -> Suggestion:
    draft = task.draft
    target_id = task.request.block_id
    base = Block(id=str(uuid4()), text="") if task.is_support else get_block(draft, target_id)
    block = Block(id=base.id, text=normalize_text(task, reply))
    features = list_added_features(reply.added_features, block, base.text, draft, task.disclosure)
    # A narrower claim has a new limitation, whether or not the model reports it.
    if task.request.action is RewriteAction.NARROW and not (features or reply.added_features):
        features = [create_addition(find_added_clause(block.text, base.text))]
    return Suggestion(
        block_id=block.id,
        after_id=choose_preceding_paragraph(draft, target_id) if task.is_support else None,
        base_text=base.text,
        base_claim_ids=draft.claim_ids,
        text=block.text,
        explanation=reply.explanation,
        features=features,
    )


async def suggest_rewrite(model: LanguageModel, task: RewriteTask) -> Suggestion:
    data = await asyncio.to_thread(build_prompt_data, task.draft, task.disclosure, task.request)
    reply = await generate_reply(
        ToolContext(model, task.draft.language),
        SUPPORT_PROMPT if task.is_support else BLOCK_PROMPT,
        data,
        variables={"action": task.request.action, "target_kind": data["targetKind"]},
        find_problems=partial(find_problems, task),
    )
    return await asyncio.to_thread(build_suggestion, task, reply)
