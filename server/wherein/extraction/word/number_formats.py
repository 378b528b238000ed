"""The values of Word's `numFmt` that documents in the five languages use."""

ROMAN_NUMERALS = {
    "M": 1000, "CM": 900, "D": 500, "CD": 400, "C": 100, "XC": 90, "L": 50, "XL": 40,
    "X": 10, "IX": 9, "V": 5, "IV": 4, "I": 1,
}  # fmt: skip
LETTERS = "abcdefghijklmnopqrstuvwxyz"
CIRCLED_NUMBERS = "①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳"
AIUEO = "アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワ"
IROHA = "イロハニホヘトチリヌルヲワカヨタレソツネナラムウヰノオクヤマケフコエテアサキユメミシヱヒ"
MAX_SPELLED_NUMBER = 9999

# One symbol per number. Past the last symbol the number is decimal.
SEQUENCES = {
    "decimalEnclosedCircle": CIRCLED_NUMBERS,
    "decimalEnclosedCircleChinese": CIRCLED_NUMBERS,
    "decimalEnclosedParen": "⑴⑵⑶⑷⑸⑹⑺⑻⑼⑽⑾⑿⒀⒁⒂⒃⒄⒅⒆⒇",
    "ideographTraditional": "甲乙丙丁戊己庚辛壬癸",
    "ideographZodiac": "子丑寅卯辰巳午未申酉戌亥",
    "aiueo": AIUEO,
    "aiueoFullWidth": AIUEO,
    "iroha": IROHA,
    "irohaFullWidth": IROHA,
    "ganada": "가나다라마바사아자차카타파하",
    "chosung": "ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ",
}
# The digits 0 to 9 of a positional notation.
POSITIONAL_DIGITS = {
    "decimalFullWidth": "０１２３４５６７８９",
    "decimalFullWidth2": "０１２３４５６７８９",
    "ideographDigital": "〇一二三四五六七八九",
    "japaneseDigitalTenThousand": "〇一二三四五六七八九",
    "taiwaneseDigital": "○一二三四五六七八九",
    "koreanDigital": "영일이삼사오육칠팔구",
}
# The digits 1 to 9, then the units ten, hundred and thousand.
COUNTING_SYMBOLS = {
    "chineseCounting": "一二三四五六七八九十百千",
    "chineseCountingThousand": "一二三四五六七八九十百千",
    "taiwaneseCounting": "一二三四五六七八九十百千",
    "taiwaneseCountingThousand": "一二三四五六七八九十百千",
    "japaneseCounting": "一二三四五六七八九十百千",
    "chineseLegalSimplified": "壹贰叁肆伍陆柒捌玖拾佰仟",
    "ideographLegalTraditional": "壹貳參肆伍陸柒捌玖拾佰仟",
    "koreanCounting": "일이삼사오육칠팔구십백천",
}


def format_roman(number: int) -> str:
    numeral = ""
    for symbol, value in ROMAN_NUMERALS.items():
        count, number = divmod(number, value)
        numeral += symbol * count
    return numeral


def format_letters(number: int) -> str:
    cycle_count, index = divmod(number - 1, len(LETTERS))
    return LETTERS[index] * (cycle_count + 1)


def format_counting(number: int, number_format: str) -> str:
    symbols = COUNTING_SYMBOLS[number_format]
    units = ["", *symbols[9:]]
    # From 100, Chinese writes every "one" and marks skipped digits: 一百零五, in Japanese 百五.
    is_explicit = number >= 100 and number_format not in ("japaneseCounting", "koreanCounting")
    numeral = ""
    for power in reversed(range(len(str(number)))):
        digit = number // 10**power % 10
        if digit == 1 and power > 0 and not is_explicit:
            numeral += units[power]
        elif digit > 0:
            numeral += symbols[digit - 1] + units[power]
        elif is_explicit and not numeral.endswith("零"):
            numeral += "零"
    return numeral.removesuffix("零")


def format_number(number: int, number_format: str) -> str:
    """`number_format` is a `numFmt` name, or a custom pattern such as "0001, 0002, 0003, ..."."""
    if digits := POSITIONAL_DIGITS.get(number_format):
        return str(number).translate(str.maketrans("0123456789", digits))
    if number_format == "decimalZero":
        return f"{number:02}"
    if number_format.startswith("0"):
        return str(number).zfill(len(number_format.partition(",")[0]))
    if number_format == "none":
        return ""
    if not 1 <= number <= MAX_SPELLED_NUMBER:
        return str(number)
    if number <= len(SEQUENCES.get(number_format, "")):
        return SEQUENCES[number_format][number - 1]
    if number_format in COUNTING_SYMBOLS:
        return format_counting(number, number_format)
    latin_numerals = {
        "lowerLetter": format_letters(number),
        "upperLetter": format_letters(number).upper(),
        "lowerRoman": format_roman(number).lower(),
        "upperRoman": format_roman(number),
    }
    return latin_numerals.get(number_format, str(number))
