"""Converts text that was written under one claim order to another claim order."""

from collections.abc import Mapping, Sequence

from wherein.patent.citations import find_patent_numbers
from wherein.patent.claims.references import ClaimReference, find_claim_references
from wherein.patent.claims.renumbering import renumber_references
from wherein.patent.draft import Block, Draft, number_ids
from wherein.patent.editing.blocks import index_blocks
from wherein.patent.languages import Language
from wherein.patent.text.spans import replace_spans

# Replaces a reference whose claims are all deleted, since its number now means another claim.
DELETED_CLAIM_PLACEHOLDERS = {
    Language.EN: "[deleted claim]",
    Language.ZH_HANS: "［已删除的权利要求］",
    Language.ZH_HANT: "［已刪除的請求項］",
    Language.KO: "[삭제된 청구항]",
    Language.JA: "［削除された請求項］",
}


class Rebaser:
    """`successor_ids` maps a deleted claim to the claims that other claims now cite instead."""

    def __init__(
        self,
        language: Language,
        old_claim_ids: Sequence[str],
        new_claim_ids: Sequence[str],
        successor_ids: Mapping[str, Sequence[str]] | None = None,
    ) -> None:
        self.language = language
        self.old_claim_ids = old_claim_ids
        self.old_numbers = number_ids(old_claim_ids)
        self.new_numbers = number_ids(new_claim_ids)
        self.successor_ids = successor_ids or {}
        self.is_identity = self.old_numbers == self.new_numbers

    def rebase_text(self, block: Block) -> str:
        references = self.map_references(block)
        if not references:
            return block.text
        placeholder = DELETED_CLAIM_PLACEHOLDERS[self.language]
        text = replace_spans(
            block.text,
            [(reference.span, placeholder) for reference, numbers in references if not numbers],
        )
        own_number = self.old_numbers.get(block.id, 0)
        number_map = {
            number: self.map_number(number, block)
            for reference, _ in references
            for number in reference.resolve_numbers(own_number)
        }
        if own_number:
            # Position 1 has no preceding claim, so a deleted claim's references get numbers.
            number_map[own_number] = [self.new_numbers.get(block.id, 1)]
        return renumber_references(text, self.language, number_map, own_number or None)

    def cites_deleted_claim(self, block: Block) -> bool:
        own_number = self.old_numbers.get(block.id, 0)
        return any(
            not self.map_number(number, block)
            for reference, _ in self.map_references(block)
            for number in reference.resolve_numbers(own_number)
        )

    def is_unchanged(self, old: Block, new: Block) -> bool:
        """Whether the texts differ only in how they number the same claims."""
        rebased_text = self.rebase_text(old)
        if rebased_text == new.text or self.is_identity:
            return rebased_text == new.text
        # Several renumberings can word a list differently than one: "1, 2 or 3" and "1 to 3".
        number = self.new_numbers.get(new.id, 0)
        return self.tokenize_text(rebased_text, number) == self.tokenize_text(new.text, number)

    def map_number(self, number: int, block: Block) -> list[int]:
        if number > len(self.old_claim_ids):
            # A reference to a missing claim must not come to mean an inserted one.
            return [number + max(0, len(self.new_numbers) - len(self.old_numbers))]
        if number == 0:
            return [0]
        claim_id = self.old_claim_ids[number - 1]
        if claim_id in self.new_numbers:
            return [self.new_numbers[claim_id]]
        successor_ids = self.successor_ids.get(claim_id, []) if self.is_claim(block) else []
        return [self.new_numbers[successor_id] for successor_id in successor_ids]

    def map_references(self, block: Block) -> list[tuple[ClaimReference, list[int]]]:
        """Pair each reference to this draft's claims with its new numbers."""
        if self.is_identity:
            return []
        references = find_claim_references(block.text, self.language)
        # A paragraph about another patent cites the claims of that patent.
        if references and not self.is_claim(block) and find_patent_numbers(block.text):
            return []
        own_number = self.old_numbers.get(block.id, 0)
        return [
            (reference, [mapped for old in numbers for mapped in self.map_number(old, block)])
            for reference in references
            if (numbers := reference.resolve_numbers(own_number))
        ]

    def is_claim(self, block: Block) -> bool:
        return block.id in self.old_numbers or block.id in self.new_numbers

    def tokenize_text(self, text: str, claim_number: int) -> list[object]:
        """Split `text` at its references, and reduce each reference to its meaning."""
        tokens: list[object] = []
        index = 0
        for reference in find_claim_references(text, self.language):
            numbers = list(reference.resolve_numbers(claim_number))
            tokens += [text[index : reference.span.start], numbers, reference.is_conjunctive]
            index = reference.span.end
        return [*tokens, text[index:]]


def find_changed_ids(old: Draft, new: Draft) -> set[str]:
    """Return the blocks of both drafts whose text changed by more than renumbering."""
    rebaser = Rebaser(old.language, old.claim_ids, new.claim_ids)
    new_blocks = index_blocks(new)
    return {
        block.id
        for block in old.blocks
        if block.id in new_blocks
        and (
            rebaser.cites_deleted_claim(block)
            or not rebaser.is_unchanged(block, new_blocks[block.id])
        )
    }
