import pytest

from wherein.patent.antecedents import check_antecedents
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.languages import Language

BASE = "An arm."
INTRODUCTION = "An arm with a spring."
REFERENCE = "An arm, wherein the spring is steel."


def find_faulty_claims(*texts_and_parents):
    claims = [
        ParsedClaim(
            id=f"c{number}",
            number=number,
            text=text,
            parent_numbers=parents,
            is_deleted=text == "(Canceled)",
        )
        for number, (text, parents) in enumerate(texts_and_parents, 1)
    ]
    return [finding.claim_number for finding in check_antecedents(claims, Language.EN)]


def test_term_of_a_grandparent_is_an_antecedent():
    assert find_faulty_claims((INTRODUCTION, []), (BASE, [1]), (REFERENCE, [2])) == []


def test_term_of_a_sibling_is_no_antecedent():
    assert find_faulty_claims((BASE, []), (INTRODUCTION, [1]), (REFERENCE, [1])) == [3]


def test_independent_claim_inherits_nothing():
    assert find_faulty_claims((INTRODUCTION, []), (REFERENCE, [])) == [2]


def test_term_on_one_of_two_paths_is_reported():
    assert find_faulty_claims((BASE, []), (INTRODUCTION, [1]), (REFERENCE, [1, 2])) == [3]


def test_term_introduced_separately_on_each_path_is_an_antecedent():
    assert find_faulty_claims((INTRODUCTION, []), (INTRODUCTION, []), (REFERENCE, [1, 2])) == []


def test_each_sibling_reports_its_own_missing_term():
    assert find_faulty_claims((BASE, []), (REFERENCE, [1]), (REFERENCE, [1])) == [2, 3]


def test_child_does_not_repeat_the_finding_of_its_parent():
    assert find_faulty_claims((REFERENCE, []), (REFERENCE, [1])) == [1]


@pytest.mark.parametrize("parent", [2, 3, 4, 99], ids=["deleted", "self", "forward", "missing"])
def test_invalid_parent_stands_for_any_earlier_claim(parent):
    claims = (INTRODUCTION, []), ("(Canceled)", []), (REFERENCE, [parent]), (BASE, [3])

    assert find_faulty_claims(*claims) == []


def test_exponentially_many_paths_are_checked():
    ladder = [(BASE, [number - 2, number - 1]) for number in range(3, 2_000)]

    assert find_faulty_claims((BASE, []), (INTRODUCTION, [1]), *ladder, (REFERENCE, [1_999])) == [
        2_000
    ]
