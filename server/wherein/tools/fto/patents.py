"""The patents that the user supplied, and the quotes from them."""

from dataclasses import dataclass

from wherein.patent.citations import find_patent_numbers
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.parser import parse_claims
from wherein.patent.languages import Language
from wherein.patent.text.folding import collapse_whitespace
from wherein.patent.text.length import count_words
from wherein.patent.text.quotes import QuoteIndex
from wherein.patent.text.scripts import LETTER_RUN, detect_language
from wherein.patent.text.sentences import find_sentence_break
from wherein.patent.text.spans import replace_spans
from wherein.tools.context import Sources
from wherein.tools.fto.schemas import FtoInput, PatentQuote

# Fewer words, besides patent numbers, are a label or the lettering of a drawing.
MIN_WORD_COUNT = 6


@dataclass(frozen=True)
class SuppliedPatent:
    """One attachment, or the pasted text (`filename` is None), which may hold several patents."""

    filename: str | None
    text: str
    language: Language
    claims: list[ParsedClaim]
    has_text: bool


def trim_claim(claim: ParsedClaim) -> ParsedClaim:
    """Keep one sentence, since a last claim runs on into the next patent of a pasted list."""
    return claim.model_copy(update={"text": claim.text[: find_sentence_break(claim.text)]})


def read_patent(filename: str | None, text: str) -> SuppliedPatent:
    language = detect_language(text)
    prose = replace_spans(text, ((span, " ") for span in find_patent_numbers(text)))
    words = " ".join(LETTER_RUN.findall(prose))
    return SuppliedPatent(
        filename=filename,
        text=text,
        language=language,
        claims=[trim_claim(item) for item in parse_claims(text, language) if not item.is_deleted],
        has_text=count_words(words, language) >= MIN_WORD_COUNT,
    )


def read_patents(tool_input: FtoInput, sources: Sources) -> list[SuppliedPatent]:
    patents = [read_patent(item.filename, item.text) for item in sources.attachments]
    pasted_text = (tool_input.known_patents or "").strip()
    return [read_patent(None, pasted_text), *patents] if pasted_text else patents


def verify_quotes(quotes: list[str], patents: list[SuppliedPatent]) -> dict[str, PatentQuote]:
    """Map each of `quotes` that occurs in `patents` to its source."""
    # The claims come first, since an abstract or a summary repeats their wording.
    locations: list[tuple[SuppliedPatent, ParsedClaim | None]] = [
        *((patent, claim) for patent in patents for claim in patent.claims),
        *((patent, None) for patent in patents),
    ]
    quote_index = QuoteIndex((claim or patent).text for patent, claim in locations)
    verified_quotes = {}
    for quote in quotes:
        if match := quote_index.find_quote(quote):
            patent, claim = locations[match.text_index]
            verified_quotes[quote] = PatentQuote(
                text=collapse_whitespace(match.wording, patent.language),
                language=patent.language,
                filename=patent.filename,
                claim_number=claim.number if claim else None,
            )
    return verified_quotes
