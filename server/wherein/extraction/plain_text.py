from pathlib import Path

from charset_normalizer import from_path

from wherein.extraction.failures import ExtractionError, ExtractionFailure

# Unicode, and the Windows code page of each of the five languages.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "gb18030", "cp950", "cp932", "cp949", "cp1252"]


def read_plain_text(path: Path) -> str:
    match = from_path(path, cp_isolation=ENCODINGS).best()
    if match is None:
        message = f"file is not text in any of {ENCODINGS}"
        raise ExtractionError(ExtractionFailure.UNKNOWN_ENCODING, message)
    return str(match)
