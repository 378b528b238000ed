import math
from pathlib import Path

from charset_normalizer import from_path

from wherein.extraction.characters import normalize_text
from wherein.extraction.failures import ExtractionError, ExtractionFailure

# Unicode, and the Windows code page of each of the five languages.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "gb18030", "cp950", "cp932", "cp949", "cp1252"]


def read_plain_text(path: Path) -> str:
    # The default threshold rejects the right encoding for text that is dense with symbols.
    matches = from_path(path, cp_isolation=ENCODINGS, threshold=math.inf)
    if not matches:
        message = f"file is not text in any of {ENCODINGS}"
        raise ExtractionError(ExtractionFailure.UNKNOWN_ENCODING, message)
    # Matches are ranked by plausibility, but bytes are almost never valid UTF-8 by accident.
    return normalize_text(str(max(matches, key=lambda match: match.encoding == "utf_8")))
