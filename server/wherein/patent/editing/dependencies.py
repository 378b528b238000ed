"""The dependency graph of a draft's claims, by claim number."""

from wherein.patent.claims.references import find_claim_references
from wherein.patent.draft import Draft


class ClaimGraph:
    """Only references to earlier claims are edges; the checks report the others."""

    def __init__(self, draft: Draft) -> None:
        # For each claim, one set of alternatives per reference in its text.
        self.references: dict[int, list[set[int]]] = {}
        for number, claim in enumerate(draft.claims, start=1):
            cited_sets = (
                {cited for cited in reference.resolve_numbers(number) if 0 < cited < number}
                for reference in find_claim_references(claim.text, draft.language)
            )
            self.references[number] = [cited for cited in cited_sets if cited]
        self.parents = {
            number: sorted(set().union(*cited_sets))
            for number, cited_sets in self.references.items()
        }

    def list_children(self, number: int) -> list[int]:
        return [child for child, parents in self.parents.items() if number in parents]

    def list_descendants(self, number: int) -> list[int]:
        subtree = {number}
        for child, parents in self.parents.items():
            if subtree.intersection(parents):
                subtree.add(child)
        return sorted(subtree - {number})

    def list_orphans(self, number: int) -> list[int]:
        """Return the claims that cannot exist without `number`, having no alternative parent."""
        removed = {number}
        for child, cited_sets in self.references.items():
            if any(cited <= removed for cited in cited_sets):
                removed.add(child)
        return sorted(removed - {number})

    def get_move_range(self, number: int) -> range:
        """Return the numbers that keep the claim after its parents and before its children."""
        first = max(self.parents[number], default=0) + 1
        return range(first, min(self.list_children(number), default=len(self.parents) + 1))
