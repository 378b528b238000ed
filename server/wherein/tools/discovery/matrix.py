"""Selects inventive principles for a contradiction."""

import tomllib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

from wherein.tools.discovery.schemas import Contradiction, PrincipleBasis

MATRIX = TypeAdapter(dict[int, dict[int, list[int]]]).validate_python(
    tomllib.loads(Path(__file__).with_name("matrix.toml").read_text(encoding="utf-8"))
)
# The size of a full cell.
PRINCIPLE_COUNT = 4
# One for each way to separate opposite requirements: in time (dynamics), in space (local
# quality), by condition (parameter changes), and between the whole and its parts (segmentation).
SEPARATION_PRINCIPLES = (15, 3, 35, 1)


@dataclass(frozen=True)
class PrincipleSelection:
    numbers: list[int]
    basis: PrincipleBasis


def rank_related_principles(contradiction: Contradiction) -> list[int]:
    """Rank by frequency in the improving parameter's row and the worsening parameter's column."""
    row_cells = MATRIX[contradiction.improving].values()
    column_cells = [row.get(contradiction.worsening, []) for row in MATRIX.values()]
    counts = Counter(number for cell in [*row_cells, *column_cells] for number in cell)
    return sorted(counts, key=lambda number: (-counts[number], number))


def select_principles(contradiction: Contradiction) -> PrincipleSelection:
    if contradiction.improving == contradiction.worsening:
        return PrincipleSelection(list(SEPARATION_PRINCIPLES), PrincipleBasis.SEPARATION)
    cell = MATRIX[contradiction.improving].get(contradiction.worsening, [])
    if len(cell) >= PRINCIPLE_COUNT:
        return PrincipleSelection(cell, PrincipleBasis.MATRIX_CELL)
    related = [number for number in rank_related_principles(contradiction) if number not in cell]
    basis = PrincipleBasis.SHORT_CELL if cell else PrincipleBasis.EMPTY_CELL
    return PrincipleSelection([*cell, *related][:PRINCIPLE_COUNT], basis)
