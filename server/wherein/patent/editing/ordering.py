"""Positions in a list of blocks. They name a neighbor, so they survive concurrent edits."""

from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple

from wherein.patent.editing.blocks import BlockT
from wherein.patent.editing.errors import MissingBlockError


class Placement(StrEnum):
    BEFORE = "before"
    AFTER = "after"


class Position(NamedTuple):
    placement: Placement
    anchor_id: str


def remove_block(blocks: Sequence[BlockT], block_id: str) -> list[BlockT]:
    return [block for block in blocks if block.id != block_id]


def insert_block(blocks: Sequence[BlockT], block: BlockT, position: Position) -> list[BlockT]:
    ids = [existing.id for existing in blocks]
    if position.anchor_id not in ids:
        raise MissingBlockError(position.anchor_id)
    index = ids.index(position.anchor_id)
    if position.placement is Placement.AFTER:
        index += 1
    return [*blocks[:index], block, *blocks[index:]]
