"""Lists what differs between two revisions, and tells edits apart from renumbering."""

from difflib import SequenceMatcher
from enum import StrEnum
from itertools import groupby

from wherein.core.schema import Schema
from wherein.patent.editing.blocks import (
    BlockKind,
    DocumentBody,
    NumberedBlock,
    list_claim_ids,
    number_blocks,
)
from wherein.patent.editing.rebasing import Rebaser
from wherein.patent.translation import Translation


class ChangeStatus(StrEnum):
    ADDED = "added"
    DELETED = "deleted"
    EDITED = "edited"
    MOVED = "moved"


class BlockChange(Schema):
    """Where both texts exist, `old_text` is in the new numbering, so a diff shows only edits."""

    block_id: str
    kind: BlockKind
    status: ChangeStatus
    old_number: int | None = None
    number: int | None = None
    old_text: str = ""
    text: str = ""


class ClaimRenumbering(Schema):
    """`count` consecutive claims that started at `old_number` now start at `number`."""

    old_number: int
    number: int
    count: int


class RevisionComparison(Schema):
    changes: list[BlockChange]
    renumberings: list[ClaimRenumbering]


def describe_change(
    status: ChangeStatus, subject: NumberedBlock, **fields: str | int | None
) -> BlockChange:
    identity = {"block_id": subject.block.id, "kind": subject.kind, "status": status}
    return BlockChange.model_validate(identity | fields)


def compare_block(
    old: NumberedBlock | None, new: NumberedBlock, is_moved: bool, rebaser: Rebaser
) -> BlockChange | None:
    text = new.block.text
    if old is None:
        return describe_change(ChangeStatus.ADDED, new, number=new.number, text=text)
    if rebaser.cites_deleted_claim(old.block):
        status, old_text = ChangeStatus.EDITED, old.block.text
    elif not rebaser.is_unchanged(old.block, new.block):
        status, old_text = ChangeStatus.EDITED, rebaser.rebase_text(old.block)
    elif is_moved:
        status, old_text = ChangeStatus.MOVED, text
    else:
        return None
    return describe_change(
        status, new, old_number=old.number, old_text=old_text, number=new.number, text=text
    )


def list_renumberings(rebaser: Rebaser) -> list[ClaimRenumbering]:
    pairs = [
        (old_number, rebaser.new_numbers.get(claim_id, old_number) - old_number)
        for claim_id, old_number in rebaser.old_numbers.items()
    ]
    renumberings = []
    for offset, group in groupby(pairs, key=lambda pair: pair[1]):
        numbers = [old_number for old_number, _ in group]
        if offset:
            first = numbers[0]
            renumberings.append(
                ClaimRenumbering(old_number=first, number=first + offset, count=len(numbers))
            )
    return renumberings


def list_order_keys(body: DocumentBody) -> list[tuple[str, str]]:
    """Pair each block ID with its section, so that a move across a heading counts as a move."""
    sections = [] if isinstance(body, Translation) else body.sections
    kinds = {block.id: section.kind for section in sections for block in section.paragraphs}
    return [(block.id, kinds.get(block.id, "")) for block in body.blocks]


def compare_bodies(old_body: DocumentBody, new_body: DocumentBody) -> RevisionComparison:
    rebaser = Rebaser(new_body.language, list_claim_ids(old_body), list_claim_ids(new_body))
    old_blocks, new_blocks = number_blocks(old_body), number_blocks(new_body)
    old_keys, new_keys = list_order_keys(old_body), list_order_keys(new_body)
    matcher = SequenceMatcher(a=old_keys, b=new_keys, autojunk=False)
    changes = []
    for tag, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        for block_id, _ in old_keys[old_start:old_end]:
            if block_id not in new_blocks:
                old = old_blocks[block_id]
                changes.append(
                    describe_change(
                        ChangeStatus.DELETED, old, old_number=old.number, old_text=old.block.text
                    )
                )
        for block_id, _ in new_keys[new_start:new_end]:
            new = new_blocks[block_id]
            if change := compare_block(old_blocks.get(block_id), new, tag != "equal", rebaser):
                changes.append(change)
    return RevisionComparison(changes=changes, renumberings=list_renumberings(rebaser))
