"""Finds the periods that end a sentence. The pattern matches the result of `fold_width`."""

import re

from wherein.patent.lexicons.en import ABBREVIATIONS
from wherein.patent.patterns import split_word_list

NOT_ABBREVIATION = "".join(
    rf"(?<!\b{re.escape(word)}\.)" for word in split_word_list(ABBREVIATIONS)
)
# Text from a PDF may have a stray space before a decimal point: "0 .5".
NOT_DECIMAL_POINT = r"(?!(?<=[\d\s]\.)\d)"
NOT_INSIDE_WORD = r"(?![A-Za-z.,;:)])"
SENTENCE_END = re.compile(rf"。|\.{NOT_DECIMAL_POINT}{NOT_INSIDE_WORD}(?i:{NOT_ABBREVIATION})")
