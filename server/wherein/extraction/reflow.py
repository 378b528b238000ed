"""Turns the printed lines of PDF pages and OCR output back into paragraphs."""

import re
from collections import Counter
from itertools import pairwise

# PDFium replaces a hyphen at the end of a line, and the line break, with this noncharacter.
LINE_END_HYPHEN = "\ufffe"
# Marks a line break inside a paragraph until it is resolved to a space or to nothing.
LINE_WRAP = "\uffff"

UNMARKED_LINE_END_HYPHEN = re.compile(r"(?<=[A-Za-z])- *\r?\n(?=[a-z])")
PAGE_END_HYPHEN = re.compile(rf"(?<=[A-Za-z])-{LINE_WRAP}")
HYPHENATED_WORD = re.compile(rf"\b([A-Za-z]+){LINE_END_HYPHEN}([a-z]+)")
LATIN_WORD = re.compile(r"[a-z]+(?:-[a-z]+)*")
WRAPPED_LATIN_WORDS = re.compile(rf"\b([A-Za-z]{{2,}}){LINE_WRAP}([A-Za-z]{{2,}})")
WRAPPED_SYLLABLES = re.compile(f"([가-힣]){LINE_WRAP}([가-힣])")
SYLLABLE_PAIR = re.compile("(?=([가-힣] ?[가-힣]))")
# Particles and verb endings, which never start a word.
KOREAN_SUFFIX = re.compile(
    r"(?:[은는을를의에와과가로고며다서여게된될]|으로|에서|되[는어고며]|하[여고며]|[습합입됩]?니다)\b"
)
MIN_SPLIT_WORD_RATIO = 0.25

WIDE_CHARACTER = re.compile("[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]")
UNSPACED_CHARACTER = re.compile("[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]")
PARAGRAPH_END = re.compile(r"[.:;!?。．：；！？】]$")
BRACKETED_LABEL = r"[\[【〔［]|[(（]\w{1,4}[)）]"
NUMBERED_LABEL = r"\d{1,3} ?[.．、)](?!\d)|청구항 ?\d+\s*$"
BULLET_OR_INDENT = r"[•●○■□☐☑☒✓◆・*\-–\u3000]"
PARAGRAPH_START = re.compile(f"{BRACKETED_LABEL}|{NUMBERED_LABEL}|{BULLET_OR_INDENT}|$")
# A wrapped line is nearly as wide as the page's long lines. Labels and table cells are narrower.
MIN_WRAPPED_RATIO = 0.8
MIN_WRAPPED_WIDTH = 36


def measure_width(line: str) -> int:
    return len(line) + len(WIDE_CHARACTER.findall(line))


def choose_separator(line: str, next_line: str, wrapped_width: float) -> str:
    is_wrapped = measure_width(line) >= wrapped_width and not PARAGRAPH_END.search(line)
    if not is_wrapped or PARAGRAPH_START.match(next_line):
        return "\n"
    return "" if UNSPACED_CHARACTER.search(line[-1] + next_line[0]) else LINE_WRAP


def unwrap_lines(page_text: str, next_page_text: str) -> str:
    """The result ends with a blank line unless its last paragraph continues on the next page."""
    page_text = UNMARKED_LINE_END_HYPHEN.sub(LINE_END_HYPHEN, page_text)
    lines = [line.rstrip() for line in page_text.splitlines()]
    widths = sorted(measure_width(part) for line in lines for part in line.split(LINE_END_HYPHEN))
    upper_quartile = widths[len(widths) * 3 // 4]
    wrapped_width = max(MIN_WRAPPED_WIDTH, MIN_WRAPPED_RATIO * upper_quartile)
    text = "".join(
        line + choose_separator(line, next_line, wrapped_width)
        for line, next_line in pairwise([*lines, next_page_text.partition("\n")[0]])
    )
    return f"{text}\n" if text.endswith("\n") else text


def resolve_hyphens(text: str) -> str:
    """Tell "im-proved" from "spring-loaded" by how the rest of the document spells the word."""
    words = set(LATIN_WORD.findall(text.lower()))
    uses_hyphenation = any("".join(pair).lower() in words for pair in HYPHENATED_WORD.findall(text))

    def join_parts(match: re.Match[str]) -> str:
        compound = "-".join(match.groups())
        is_compound = compound.lower() in words or not uses_hyphenation
        return compound if is_compound else "".join(match.groups())

    return HYPHENATED_WORD.sub(join_parts, text).replace(LINE_END_HYPHEN, "-")


def join_split_latin_words(text: str) -> str:
    """Some OCR layers omit the hyphen at the end of a line: "trans", then "mitted"."""
    words = set(LATIN_WORD.findall(WRAPPED_LATIN_WORDS.sub("", text).lower()))

    def join_parts(match: re.Match[str]) -> str:
        parts = [part.lower() for part in match.groups()]
        is_split = "".join(parts) in words and not words.issuperset(parts)
        return "".join(match.groups()) if is_split else match[0]

    return WRAPPED_LATIN_WORDS.sub(join_parts, text)


def join_split_korean_words(text: str) -> str:
    """Korean may wrap after any syllable. Space each pair as the rest of the document does."""
    pair_counts = Counter(SYLLABLE_PAIR.findall(text))

    def join_syllables(match: re.Match[str]) -> str:
        joined, spaced = "".join(match.groups()), " ".join(match.groups())
        is_suffix = KOREAN_SUFFIX.match(text, match.start(2))
        return joined if is_suffix or pair_counts[joined] > pair_counts[spaced] else match[0]

    result, wrap_count = WRAPPED_SYLLABLES.subn(join_syllables, text)
    # In a document that wraps only between words, the few joins would all be errors.
    join_count = len(text) - len(result)
    return result if join_count >= MIN_SPLIT_WORD_RATIO * wrap_count else text


def reflow_pages(page_texts: list[str]) -> str:
    pages = [text for text in page_texts if text.strip()]
    text = "".join(unwrap_lines(page, next_page) for page, next_page in pairwise([*pages, ""]))
    text = resolve_hyphens(PAGE_END_HYPHEN.sub(LINE_END_HYPHEN, text))
    text = join_split_korean_words(join_split_latin_words(text))
    return text.replace(LINE_WRAP, " ").rstrip()
