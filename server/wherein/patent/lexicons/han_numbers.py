"""The numbers 1 to 99 in the Han numerals that Chinese and Japanese share."""

DIGITS = ["", *"一二三四五六七八九"]
TENS = ["", "十", *(f"{digit}十" for digit in DIGITS[2:])]
HAN_NUMBERS = {TENS[value // 10] + DIGITS[value % 10]: value for value in range(1, 100)}
