"""Finds and replaces the blocks of a document body."""

from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple, TypeVar

from wherein.patent.draft import Block, Draft
from wherein.patent.editing.errors import MissingBlockError
from wherein.patent.translation import Translation

BlockT = TypeVar("BlockT", bound=Block)
DocumentBody = Draft | Translation


class BlockKind(StrEnum):
    TITLE = "title"
    ABSTRACT = "abstract"
    CLAIM = "claim"
    PARAGRAPH = "paragraph"
    SEGMENT = "segment"


class NumberedBlock(NamedTuple):
    block: Block
    kind: BlockKind
    number: int | None


def number_blocks(body: DocumentBody) -> dict[str, NumberedBlock]:
    """Key the blocks by ID, in document order."""
    if isinstance(body, Translation):
        entries = [
            NumberedBlock(segment, BlockKind.SEGMENT, position)
            if segment.number is None
            else NumberedBlock(segment, BlockKind(segment.kind), segment.number)
            for position, segment in enumerate(body.segments, start=1)
        ]
    else:
        entries = [
            NumberedBlock(body.title, BlockKind.TITLE, None),
            NumberedBlock(body.abstract, BlockKind.ABSTRACT, None),
        ]
        for kind, blocks in (
            (BlockKind.CLAIM, body.claims),
            (BlockKind.PARAGRAPH, body.paragraphs),
        ):
            entries += [
                NumberedBlock(block, kind, number) for number, block in enumerate(blocks, start=1)
            ]
    return {entry.block.id: entry for entry in entries}


def index_blocks(body: DocumentBody) -> dict[str, Block]:
    return {block.id: block for block in body.blocks}


def get_block(body: DocumentBody, block_id: str) -> Block:
    block = index_blocks(body).get(block_id)
    if block is None:
        raise MissingBlockError(block_id)
    return block


def list_claim_ids(body: DocumentBody) -> list[str]:
    """A translation has none, because its claims cannot be renumbered."""
    return body.claim_ids if isinstance(body, Draft) else []


def get_claim_number(draft: Draft, claim_id: str) -> int:
    if claim_id not in draft.claim_ids:
        raise MissingBlockError(claim_id)
    return draft.claim_ids.index(claim_id) + 1


def replace_text(block: BlockT, texts: Mapping[str, str]) -> BlockT:
    return block.model_copy(update={"text": texts[block.id]}) if block.id in texts else block


def replace_draft_texts(draft: Draft, texts: Mapping[str, str]) -> Draft:
    """`texts` maps a block ID to its new text."""
    sections = [
        section.model_copy(
            update={"paragraphs": [replace_text(block, texts) for block in section.paragraphs]}
        )
        for section in draft.sections
    ]
    return draft.model_copy(
        update={
            "title": replace_text(draft.title, texts),
            "abstract": replace_text(draft.abstract, texts),
            "claims": [replace_text(claim, texts) for claim in draft.claims],
            "sections": sections,
        }
    )


def replace_texts(body: DocumentBody, texts: Mapping[str, str]) -> DocumentBody:
    if isinstance(body, Draft):
        return replace_draft_texts(body, texts)
    segments = [replace_text(segment, texts) for segment in body.segments]
    return body.model_copy(update={"segments": segments})
