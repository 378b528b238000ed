"""Writes Office Math structures in linear notation, such as "(a+b)/c" and "x^2"."""

from collections import defaultdict
from collections.abc import Callable

from wherein.extraction.word.package import Element, get_local_name, get_value

# Each structure's arguments in order, with the operator that precedes a non-empty argument.
ARGUMENT_OPERATORS = {
    "f": {"num": "", "den": "/"},
    "sSub": {"e": "", "sub": "_"},
    "sSup": {"e": "", "sup": "^"},
    "sSubSup": {"e": "", "sub": "_", "sup": "^"},
    "sPre": {"sub": "_", "sup": "^", "e": " "},
    "limLow": {"e": "", "lim": "_"},
    "limUpp": {"e": "", "lim": "^"},
    "nary": {"sub": "_", "sup": "^", "e": " "},
    "func": {"fName": "", "e": " "},
}
MATH_STRUCTURES = {*ARGUMENT_OPERATORS, "rad", "d", "acc", "m", "mr", "eqArr"}


def group_operand(operand: str) -> str:
    is_grouped = operand.startswith("(") and operand.find(")") == len(operand) - 1
    return operand if operand.isalpha() or operand.isdigit() or is_grouped else f"({operand})"


def get_symbol(element: Element, path: str, default: str) -> str:
    symbol = get_value(element, path)
    return default if symbol is None else symbol


def format_structure(element: Element, read_children: Callable[[Element], str]) -> str:
    arguments: defaultdict[str, list[str]] = defaultdict(list)
    for child in element:
        if text := read_children(child).strip():
            arguments[get_local_name(child)].append(text)
    name = get_local_name(element)
    operands = arguments["e"]
    match name:
        case "d":
            content = get_symbol(element, "dPr/sepChr", "|").join(operands)
            opening = get_symbol(element, "dPr/begChr", "(")
            return opening + content + get_symbol(element, "dPr/endChr", ")")
        case "rad" if arguments["deg"]:
            return f"{group_operand(''.join(operands))}^(1/{group_operand(arguments['deg'][0])})"
        case "rad":
            return f"√({''.join(operands)})"
        case "acc":
            return "".join(operands) + get_symbol(element, "accPr/chr", "\u0302")
        case "mr":
            return ", ".join(operands)
        case "m" | "eqArr":
            return "; ".join(arguments["mr"] + operands)
    prefix = get_symbol(element, "naryPr/chr", "∫") if name == "nary" else ""
    terms = [
        operator + group_operand(operand)
        for argument_name, operator in ARGUMENT_OPERATORS[name].items()
        for operand in arguments[argument_name]
    ]
    # The space ends the last operand: "x^2 y" is not "x^2y".
    return f"{prefix}{''.join(terms)} "
