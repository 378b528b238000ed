from itertools import product

from wherein.tools.discovery.matrix import MATRIX, select_principles
from wherein.tools.discovery.schemas import Contradiction


def select_for_pair(improving, worsening):
    return select_principles(Contradiction(improving=improving, worsening=worsening))


def test_matrix_has_all_filled_cells_of_the_classic_matrix():
    assert sum(len(row) for row in MATRIX.values()) == 1248


def test_full_cell_is_used_in_matrix_order():
    selection = select_for_pair(14, 1)

    assert (selection.numbers, selection.basis) == ([1, 8, 40, 15], "matrix_cell")


def test_swapped_parameters_select_another_cell():
    assert select_for_pair(1, 14).numbers == [28, 27, 18, 40]


def test_short_cell_keeps_its_own_principles_first():
    selection = select_for_pair(19, 9)

    assert (selection.numbers[:2], selection.basis) == ([8, 35], "short_cell")


def test_empty_cell_uses_the_most_frequent_principles_of_its_row_and_column():
    selection = select_for_pair(1, 2)

    assert (selection.numbers, selection.basis) == ([35, 28, 26, 27], "empty_cell")


def test_equal_parameters_select_the_separation_principles():
    selection = select_for_pair(17, 17)

    assert (selection.numbers, selection.basis) == ([15, 3, 35, 1], "separation")


def test_every_parameter_pair_has_four_distinct_principles():
    for improving, worsening in product(range(1, 40), repeat=2):
        assert len(set(select_for_pair(improving, worsening).numbers) & set(range(1, 41))) == 4
