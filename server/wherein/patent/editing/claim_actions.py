"""What the app may offer for each claim, so that it needs no claim parser."""

from wherein.core.schema import Schema
from wherein.patent.draft import Draft
from wherein.patent.editing.claim_templates import ClaimTemplate, build_dependent_template
from wherein.patent.editing.dependencies import ClaimGraph


class ClaimActions(Schema):
    id: str
    # The other numbers that a move can give this claim.
    move_numbers: list[int]
    # The claims that a deletion must either move to `parent_numbers` or delete too.
    dependent_numbers: list[int]
    parent_numbers: list[int]
    dependent_template: ClaimTemplate


def list_claim_actions(draft: Draft) -> list[ClaimActions]:
    graph = ClaimGraph(draft)
    return [
        ClaimActions(
            id=claim.id,
            move_numbers=[target for target in graph.get_move_range(number) if target != number],
            dependent_numbers=graph.list_orphans(number),
            parent_numbers=graph.parents[number],
            dependent_template=build_dependent_template(draft, graph, number),
        )
        for number, claim in enumerate(draft.claims, start=1)
    ]
