from dataclasses import dataclass
from enum import Enum, StrEnum, auto

from wherein.patent.languages import Language


class Office(StrEnum):
    US = "US"
    EP = "EP"
    CN = "CN"
    TW = "TW"
    KR = "KR"
    JP = "JP"


# A draft follows the office of its output language.
OFFICE_BY_LANGUAGE = {
    Language.EN: Office.US,
    Language.ZH_HANS: Office.CN,
    Language.ZH_HANT: Office.TW,
    Language.KO: Office.KR,
    Language.JA: Office.JP,
}


class NestingBan(Enum):
    """Which ancestors of a multiple dependent claim must not be multiple dependent claims."""

    NONE = auto()
    PARENTS = auto()
    ANCESTORS = auto()


@dataclass(frozen=True, kw_only=True)
class OfficeRules:
    """A limit of None means that the office sets none, or charges for every claim."""

    nesting_ban: NestingBan = NestingBan.ANCESTORS
    allows_conjunctive_references: bool = False
    # "Claims 1 to 3" without "any one of".
    allows_bare_ranges: bool = False
    allows_unnumbered_references: bool = True
    # Whether a claim that cites another under a new subject counts as independent.
    is_new_subject_independent: bool = False
    # Where False, one sentence per claim is a convention.
    requires_single_sentence: bool = True
    has_limiting_words: bool = False
    max_claim_count: int | None = None
    max_independent_claim_count: int | None = None
    counts_claim_per_parent: bool = False
    max_title_characters: int | None = None
    max_abstract_words: int | None = None
    max_abstract_characters: int | None = None
    # The length limits apply to text in this language only, since translation changes lengths.
    filing_language: Language


OFFICE_RULES = {
    Office.US: OfficeRules(
        filing_language=Language.EN,
        has_limiting_words=True,
        max_claim_count=20,
        max_independent_claim_count=3,
        counts_claim_per_parent=True,
        max_title_characters=500,
        max_abstract_words=150,
    ),
    Office.EP: OfficeRules(
        filing_language=Language.EN,
        nesting_ban=NestingBan.NONE,
        allows_conjunctive_references=True,
        allows_bare_ranges=True,
        requires_single_sentence=False,
        max_claim_count=15,
        max_abstract_words=150,
    ),
    Office.CN: OfficeRules(
        filing_language=Language.ZH_HANS,
        nesting_ban=NestingBan.PARENTS,
        is_new_subject_independent=True,
        max_claim_count=10,
        max_title_characters=25,
        max_abstract_characters=300,
    ),
    Office.TW: OfficeRules(
        filing_language=Language.ZH_HANT,
        is_new_subject_independent=True,
        max_claim_count=10,
        max_abstract_characters=250,
    ),
    Office.KR: OfficeRules(
        filing_language=Language.KO,
        allows_unnumbered_references=False,
        requires_single_sentence=False,
        max_abstract_characters=400,
    ),
    Office.JP: OfficeRules(
        filing_language=Language.JA,
        allows_bare_ranges=True,
        allows_unnumbered_references=False,
        requires_single_sentence=False,
        max_abstract_characters=400,
    ),
}
