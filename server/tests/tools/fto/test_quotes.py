import pytest

from tests.support.claim_texts import CLAIM_TEXTS
from tests.support.fto import PATENT_TEXT, assess_product, create_assessment_model


async def verify_quote(quote, **arguments):
    output = await assess_product(create_assessment_model(quotes=[quote]), **arguments)
    return output.elements[0].quotes[0]


async def test_quote_is_shown_in_the_patents_own_wording():
    quote = await verify_quote("“To Restrain pivoting of the joint”")

    assert quote.text == "to restrain pivoting of the joint"


@pytest.mark.parametrize(
    ("text", "expected_claim_number"),
    [("the collar is threaded", 2), ("a collar movable along", 1), ("A light support", None)],
)
async def test_code_finds_the_claim_that_a_quote_is_from(text, expected_claim_number):
    assert (await verify_quote(text)).claim_number == expected_claim_number


@pytest.mark.parametrize("heading", ["", "ABSTRACT\nAn arm folds.\nCLAIMS\n"])
async def test_quote_from_a_second_pasted_patent_gets_no_other_claims_number(heading):
    known_patents = f"{PATENT_TEXT}\n\nUS 9,333,444\n{heading}{CLAIM_TEXTS['en']}"

    quote = await verify_quote("a sleeve slidable along the boom", knownPatents=known_patents)

    assert quote.claim_number in (1, None)


async def test_quote_names_the_attachment_that_it_is_from():
    quote = await verify_quote("テーパ孔を有する", texts_by_filename={"jp.pdf": CLAIM_TEXTS["ja"]})

    assert (quote.filename, quote.claim_number, quote.language) == ("jp.pdf", 2, "ja")


@pytest.mark.parametrize("level", ["high", "medium", "low"])
async def test_invented_quote_is_removed_and_its_level_is_kept_as_unverified(level):
    output = await assess_product(create_assessment_model(quotes=["a titanium latch"], level=level))

    element = output.elements[0]
    assert (element.quotes, element.level, element.is_unverified) == ([], level, True)


async def test_one_real_quote_does_not_verify_an_invented_one():
    output = await assess_product(
        create_assessment_model(quotes=["a titanium latch", "collar is threaded"])
    )

    element = output.elements[0]
    assert [quote.text for quote in element.quotes] == ["collar is threaded"]
    assert element.is_unverified


async def test_product_description_is_not_a_source_of_patent_quotes():
    description = "Our arm folds on a hinge and is held open by a magnetic latch."

    output = await assess_product(
        create_assessment_model(quotes=["a magnetic latch"]), productDescription=description
    )

    assert output.elements[0].quotes == []


async def test_only_a_low_level_needs_no_quote():
    output = await assess_product(create_assessment_model(quotes=[]))

    assert {element.level: element.is_unverified for element in output.elements} == {
        "high": True,
        "medium": True,
        "low": False,
    }


@pytest.mark.parametrize("patent_language", CLAIM_TEXTS)
@pytest.mark.parametrize("language", CLAIM_TEXTS)
async def test_sample_quotes_verify_for_every_pair_of_languages(language, patent_language):
    output = await assess_product(language=language, knownPatents=CLAIM_TEXTS[patent_language])

    assert [len(element.quotes) for element in output.elements] == [1, 1, 0, 0]
