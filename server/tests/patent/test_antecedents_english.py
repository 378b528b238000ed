import pytest

from wherein.patent.antecedents import check_antecedents
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.languages import Language


def check_claim(text):
    claim = ParsedClaim(id="c1", number=1, parent_numbers=[], text=text)
    return check_antecedents([claim], Language.EN)


def find_excerpts(text):
    return [finding.excerpt for finding in check_claim(text)]


@pytest.mark.parametrize(
    ("clause", "excerpt"),
    [
        ("the spring urges the sleeve", "the spring"),
        ("said spring slides along the sleeve", "said spring"),
        ("the spring mounted on the sleeve is steel", "the spring"),
        ("the spring adjacent to the sleeve is steel", "the spring"),
        ("the side walls extend upward", "the side walls"),
        ("the motor housing is steel", "the motor housing"),
        ("the image processing unit is idle", "the image processing unit"),
        ("the at least one spring is steel", "the at least one spring"),
        ("the first and second lugs are steel", "the first and second lugs"),
    ],
)
def test_excerpt_is_the_noun_phrase_with_its_marker(clause, excerpt):
    assert find_excerpts(f"An arm comprising a sleeve, wherein {clause}.") == [excerpt]


@pytest.mark.parametrize(
    ("introduction", "reference"),
    [
        ("a spring", "the auxiliary spring"),
        ("a spring", "the coated spring"),
        ("a spring", "the spring seat"),
        ("a spring seat", "the spring"),
        ("a first lug", "the second lug"),
        ("first and second lugs", "the third lug"),
        ("a first data signal and a second clock signal", "the first clock signal"),
        ("a connection", "the connector"),
    ],
)
def test_similar_term_is_no_antecedent(introduction, reference):
    assert find_excerpts(f"A kit with {introduction}, wherein {reference} is red.") == [reference]


@pytest.mark.parametrize(
    ("introduction", "reference"),
    [
        ("a first elongated lug", "the first lug"),
        ("a plurality of batteries", "the battery"),
        ("at least one tooth", "the teeth"),
        ("one or more processors", "the one or more processors"),
        ("first, second and third lugs", "the second lug"),
        ("upper (10) and lower (12) plates", "the upper plate (10)"),
        ("a light emitting diode (LED)", "the LED"),
        ("a work-piece", "the work piece"),
        ("a con-\nnector", "the connector"),
        ("a fan unit", "the fan"),
        ("a memory storing instructions", "the instructions"),
        ("a circuit for filtering a signal", "the filtered signal"),
        ("a circuit to compare two signals", "the comparison"),
        ("a sensor for a temperature of a fluid", "the fluid temperature"),
    ],
)
def test_conventional_rewording_has_an_antecedent(introduction, reference):
    assert find_excerpts(f"A kit with {introduction}, wherein {reference} is used.") == []


@pytest.mark.parametrize(
    "clause",
    [
        "the length of the sleeve is 5 mm",
        "the outer surface of the sleeve is smooth",
        "the boom and the sleeve share the same axis",
        "the sleeve is selected from the group consisting of steel and brass",
        "the selected one of the boom and the sleeve turns",
        "the sleeve advances as the boom wears",
        "the boom is hollow, the sleeve bearing against the boom",
        "the boom and the sleeve form a beam",
    ],
)
def test_conventional_clause_has_no_finding(clause):
    assert find_excerpts(f"An arm comprising a boom and a sleeve, wherein {clause}.") == []


def test_introduction_after_the_reference_is_no_antecedent():
    assert find_excerpts("An arm with a pin in the sleeve, and a sleeve.") == ["the sleeve"]


def test_missing_term_is_reported_at_its_first_use_only():
    assert find_excerpts("An arm, wherein the pin is steel and said pin is long.") == ["the pin"]


@pytest.mark.parametrize(
    ("term", "suggestion"),
    [
        ("spring", "a spring"),
        ("outer tube", "an outer tube"),
        ("user", "a user"),
        ("LED", "an LED"),
        ("Hall sensor", "a Hall sensor"),
        ("springs", "springs"),
        ("sensor data", "sensor data"),
    ],
)
def test_suggestion_has_the_fitting_article(term, suggestion):
    [finding] = check_claim(f"An arm for the {term}.")

    assert finding.params == {"term": term, "suggestion": suggestion}


@pytest.mark.parametrize(
    "name",
    [
        "the IEEE 802.11 standard",
        "the File Transfer Protocol",
        "the nucleic acid sequence of SEQ ID NO: 1",
    ],
)
def test_standard_or_listed_sequence_needs_no_antecedent(name):
    assert find_excerpts(f"A method comprising using {name}.") == []
