"""Names an export so that every file system and HTTP client accepts it."""

import unicodedata
from urllib.parse import quote

# File systems allow 255 bytes, and a filename joins a title, a part name and an extension.
MAX_SEGMENT_BYTES = 150
ALLOWED_PUNCTUATION = "-_,()"
# Letters and numbers. Emoji, path separators and control and direction marks become spaces.
ALLOWED_CATEGORIES = ("L", "N")
ASCII_FALLBACK_STEM = "wherein-export"


def is_allowed(character: str) -> bool:
    category = unicodedata.category(character)
    return character in ALLOWED_PUNCTUATION or category.startswith(ALLOWED_CATEGORIES)


def sanitize_name(name: str) -> str:
    characters = unicodedata.normalize("NFC", name)
    words = "".join(character if is_allowed(character) else " " for character in characters).split()
    return " ".join(words).encode()[:MAX_SEGMENT_BYTES].decode(errors="ignore").strip()


def build_filename(title: str, part_name: str, extension: str) -> str:
    stem = " - ".join(filter(None, [sanitize_name(title), sanitize_name(part_name)]))
    return f"{stem}.{extension}"


def format_content_disposition(filename: str) -> str:
    """Encode `filename` as RFC 5987 specifies, with an ASCII name for clients that ignore it."""
    extension = filename.rpartition(".")[2]
    ascii_name = filename if filename.isascii() else f"{ASCII_FALLBACK_STEM}.{extension}"
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(filename, safe='')}"
