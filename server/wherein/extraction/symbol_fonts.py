"""Maps the characters of the Symbol and dingbat fonts, which predate Unicode, to what they show."""

import re

# Word and its PDF output store such a character at U+F000 plus its code in the font.
PRIVATE_USE_OFFSET = 0xF000
PRIVATE_USE_SYMBOL = re.compile("[\uf020-\uf0ff]")
SYMBOL_FONT_NAME = re.compile(r"^Symbol$|Wingdings ?[23]?|Webdings")


def build_table(ranges: dict[int, str]) -> dict[int, str]:
    return {
        first_code + index: character
        for first_code, characters in ranges.items()
        for index, character in enumerate(characters)
    }


SYMBOL_TABLE = build_table(
    {
        0x20: " !∀#∃%&∋()∗+,−./0123456789:;<=>?",
        0x40: "≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_",
        0x61: "αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}~",
        0xA2: "′≤⁄∞",
        0xAB: "↔←↑→↓°±″≥×∝∂•÷≠≡≈…",
        0xC4: "⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊〈®©™∑",
        0xF1: "〉∫",
    }
)
DINGBAT_TABLES = {
    "Wingdings": build_table(
        {
            0x6F: "☐☐☐☐",
            0x78: "☒",
            0x81: "①②③④⑤⑥⑦⑧⑨⑩",
            0xA8: "☐",
            0xDF: "←→↑↓↖↗↙↘←→↑↓",
            0xFB: "✗✓☒☑",
        }
    ),
    "Wingdings2": build_table({0x4F: "✗✓☒☑☒☒", 0x6A: "①②③④⑤⑥⑦⑧⑨⑩", 0xA3: "☐"}),
}
# The other dingbats are bullets and decorations.
DEFAULT_DINGBAT = "•"


def decode_symbol(character: str, font_name: str) -> str:
    font = SYMBOL_FONT_NAME.search(font_name)
    is_encoded = PRIVATE_USE_SYMBOL.match(character) or (font and " " <= character <= "\xff")
    if not is_encoded:
        return character
    code = ord(character) % PRIVATE_USE_OFFSET
    if chr(code).isspace():
        return " "
    if font is None or font[0] == "Symbol":
        return SYMBOL_TABLE.get(code, character)
    return DINGBAT_TABLES.get(font[0].replace(" ", ""), {}).get(code, DEFAULT_DINGBAT)


def decode_symbols(text: str, font_name: str) -> str:
    if not SYMBOL_FONT_NAME.search(font_name) and not PRIVATE_USE_SYMBOL.search(text):
        return text
    return "".join(decode_symbol(character, font_name) for character in text)
