"""Inserts, moves and deletes the paragraphs of the description."""

from collections.abc import Sequence

from wherein.patent.draft import Block, Draft, Section
from wherein.patent.editing.blocks import index_blocks
from wherein.patent.editing.errors import EditError, EditErrorCode, MissingBlockError
from wherein.patent.editing.ordering import Placement, Position, insert_block, remove_block
from wherein.patent.editing.rebasing import Rebaser


def get_section(draft: Draft, paragraph_id: str) -> Section:
    for section in draft.sections:
        if any(paragraph.id == paragraph_id for paragraph in section.paragraphs):
            return section
    raise MissingBlockError(paragraph_id)


def replace_paragraphs(draft: Draft, target: Section, paragraphs: list[Block]) -> Draft:
    replacement = Section(kind=target.kind, paragraphs=paragraphs)
    sections = [replacement if section is target else section for section in draft.sections]
    return draft.model_copy(update={"sections": sections})


def insert_at_position(draft: Draft, paragraph: Block, position: Position) -> Draft:
    section = get_section(draft, position.anchor_id)
    return replace_paragraphs(draft, section, insert_block(section.paragraphs, paragraph, position))


def insert_paragraph(
    draft: Draft, paragraph: Block, after_id: str | None, base_claim_ids: Sequence[str]
) -> Draft:
    """Append to the description if `after_id` is None or was deleted, so the text is kept."""
    paragraph_ids = [existing.id for existing in draft.paragraphs]
    anchor_id = after_id if after_id in paragraph_ids else paragraph_ids[-1]
    text = Rebaser(draft.language, base_claim_ids, draft.claim_ids).rebase_text(paragraph)
    position = Position(Placement.AFTER, anchor_id)
    return insert_at_position(draft, Block(id=paragraph.id, text=text), position)


def delete_paragraph(draft: Draft, paragraph_id: str) -> Draft:
    section = get_section(draft, paragraph_id)
    if len(section.paragraphs) == 1:
        message = f"paragraph {paragraph_id} is the only one in section {section.kind}"
        raise EditError(EditErrorCode.LAST_PARAGRAPH, message)
    return replace_paragraphs(draft, section, remove_block(section.paragraphs, paragraph_id))


def move_paragraph(draft: Draft, paragraph_id: str, position: Position) -> Draft:
    """`position` may be in another section."""
    remainder = delete_paragraph(draft, paragraph_id)
    return insert_at_position(remainder, index_blocks(draft)[paragraph_id], position)
