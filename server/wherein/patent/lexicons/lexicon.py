"""The words of one language. Patterns match the result of `fold_width` and ignore case."""

from dataclasses import dataclass

from wherein.patent.text.patterns import NO_MATCH


@dataclass(frozen=True, kw_only=True)
class ReferencePatterns:
    """The parts of a claim reference such as "any one of claims 1 to 3 or 5"."""

    # Precedes the first number.
    keyword: str
    # May precede a later number, instead of `keyword`.
    number_prefix: str = NO_MATCH
    number_suffix: str = NO_MATCH
    range_connector: str
    or_connector: str
    and_connector: str
    # The phrase that makes the cited claims alternatives: "any one of".
    selector: str
    is_selector_first: bool = False
    all_preceding_claims: str
    previous_claim: str


@dataclass(frozen=True, kw_only=True)
class ReferenceWording:
    """Literal text for the parts of a rewritten reference that the original did not have."""

    # A reference to one claim, in the usual style.
    example: str
    comma: str
    range_connector: str
    last_connector: str
    selector: str


@dataclass(frozen=True, kw_only=True)
class HeadingPatterns:
    title: str
    abstract: str
    claims: str
    background: str
    # The other sections of the description.
    description: str
    # Headings of parts that no check reads, such as the list of reference numerals.
    other: str


@dataclass(frozen=True, kw_only=True)
class Lexicon:
    references: ReferencePatterns
    reference_wording: ReferenceWording
    headings: HeadingPatterns
    # The first word of a claim.
    claim_opening: str = NO_MATCH
    # The first word of a claim that has a subject of its own, though it may cite another claim.
    new_subject: str = NO_MATCH
    transition: str
    deleted_status: str
    # Any other status of a claim in an amendment.
    amendment_status: str
    # A whole line that a publication repeats on each page.
    page_header: str
    # Precedes a figure number. Each alternative starts with a literal, which `re` finds fastest.
    figure_keyword: str
    # Precedes the number of a patent document; several may occur in a row.
    patent_keyword: str
    indefinite_words: str
    # Phrases that contain an indefinite word in a definite sense.
    definite_phrases: str
    # Comma-separated names, by their symbol in `units.UNITS`.
    unit_names: dict[str, str]
    # Words that begin with a unit's name and are not units.
    unit_homographs: str = NO_MATCH
    # Words that make the preceding number a count, not a claim or figure number.
    counters: str
