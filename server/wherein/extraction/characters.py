"""The length limit and the character cleanup that apply to the text of every format."""

import re
import unicodedata

from wherein.extraction.failures import ExtractionFailure, enforce_limit

CONTROL_CHARACTER = re.compile("[\x00-\x08\x0e-\x1f\x7f\xad\ud800-\udfff\ufeff\ufffe\uffff]")
# PDF fonts often map a Han character to the identical-looking Kangxi radical, and "fi" to a
# ligature. Either would defeat term matching.
PRESENTATION_FORM = re.compile("[\u2f00-\u2fd5\ufb00-\ufb06]")
BLANK_LINES = re.compile(r"\n{3,}")
# Without these, 10³ would read as 103.
SCRIPT_TABLES = {
    "superscript": str.maketrans("0123456789+-−", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻"),
    "subscript": str.maketrans("0123456789+-−", "₀₁₂₃₄₅₆₇₈₉₊₋₋"),
}


def normalize_text(text: str) -> str:
    enforce_limit(ExtractionFailure.TOO_MUCH_TEXT, "character_count", len(text))
    text = CONTROL_CHARACTER.sub("", text)
    text = PRESENTATION_FORM.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    text = "\n".join(line.rstrip() for line in text.splitlines())
    return unicodedata.normalize("NFC", BLANK_LINES.sub("\n\n", text)).strip()
