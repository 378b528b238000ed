"""Units of measurement: their symbols, their names in all five languages, and their scales."""

import re
import unicodedata
from decimal import Decimal
from typing import NamedTuple

from wherein.patent.lexicons import LEXICONS
from wherein.patent.text.patterns import split_word_list


class Unit(NamedTuple):
    dimension: str
    scale: Decimal


SCALES_BY_DIMENSION: dict[str, dict[str, float]] = {
    "length": {"nm": 1e-9, "μm": 1e-6, "um": 1e-6, "mm": 1e-3, "cm": 0.01, "m": 1, "km": 1e3}
    | {"inch": 0.0254, "ft": 0.3048},
    "mass": {"μg": 1e-6, "mg": 1e-3, "g": 1, "kg": 1e3, "oz": 28.349523125, "lb": 453.59237},
    "time": {"ns": 1e-9, "μs": 1e-6, "ms": 1e-3, "s": 1, "min": 60, "h": 3600, "day": 86400},
    # "Degrees", 度 and 도 name both angles and Celsius temperatures.
    "degrees": {"°": 1, "º": 1, "˚": 1, "°C": 1, "° C": 1},
    "fahrenheit": {"°F": 1, "° F": 1},
    "ratio": {"%": 0.01, "ppm": 1e-6},
    "volume": {"μL": 1e-6, "mL": 1e-3, "ml": 1e-3, "cc": 1e-3, "L": 1},
    "force": {"mN": 1e-3, "N": 1, "kN": 1e3, "kgf": 9.80665},
    "torque": {"Nm": 1, "N·m": 1, "N⋅m": 1, "N・m": 1, "N-m": 1, "N.m": 1, "N m": 1},
    "pressure": {"Pa": 1, "kPa": 1e3, "MPa": 1e6, "GPa": 1e9, "bar": 1e5, "psi": 6894.757},
    "voltage": {"mV": 1e-3, "V": 1, "kV": 1e3},
    "current": {"μA": 1e-6, "mA": 1e-3, "A": 1},
    "charge": {"mAh": 1e-3, "Ah": 1},
    "power": {"mW": 1e-3, "W": 1, "kW": 1e3, "MW": 1e6},
    "energy": {"mJ": 1e-3, "J": 1, "kJ": 1e3, "Wh": 3600, "kWh": 3.6e6},
    "resistance": {"mΩ": 1e-3, "Ω": 1, "kΩ": 1e3, "MΩ": 1e6},
    "capacitance": {"pF": 1e-12, "nF": 1e-9, "μF": 1e-6},
    "frequency": {"Hz": 1, "kHz": 1e3, "MHz": 1e6, "GHz": 1e9},
    "rotation": {"rpm": 1, "RPM": 1, "r/min": 1},
    "speed": {"mph": 1},
    "level": {"dB": 1, "dBm": 1},
    "data": {"kB": 1e3, "KB": 1e3, "MB": 1e6, "GB": 1e9, "TB": 1e12},
    "data rate": {"kbps": 1e3, "Mbps": 1e6, "Gbps": 1e9},
    "repetitions": {"cycles": 1},
}
UNITS = {
    symbol: Unit(dimension, Decimal(str(scale)))
    for dimension, scales in SCALES_BY_DIMENSION.items()
    for symbol, scale in scales.items()
}
# Single characters that stand for a symbol, such as ℃ and ㎜.
LIGATURES = [chr(code) for code in (*range(0x2100, 0x2127), *range(0x3380, 0x33E0))]


def list_spellings() -> dict[str, Unit]:
    spellings = UNITS | {symbol.replace("μ", "\N{MICRO SIGN}"): UNITS[symbol] for symbol in UNITS}
    for ligature in LIGATURES:
        if unit := UNITS.get(unicodedata.normalize("NFKC", ligature)):
            spellings[ligature] = unit
    for lexicon in LEXICONS.values():
        for symbol, names in lexicon.unit_names.items():
            for name in split_word_list(names):
                spellings[name] = UNITS[symbol]
                if name.isascii():
                    spellings[f"{name}s"] = UNITS[symbol]
    return spellings


UNITS_BY_SPELLING = list_spellings()
SPELLING = "|".join(map(re.escape, sorted(UNITS_BY_SPELLING, key=len, reverse=True)))
HOMOGRAPH = "|".join(lexicon.unit_homographs for lexicon in LEXICONS.values())
LATIN_WORD_END = r"(?!(?<=[A-Za-z])[A-Za-z])"
UNIT_OR_HOMOGRAPH = rf"(?:(?:{SPELLING}){LATIN_WORD_END})"
UNIT = rf"(?:(?!{HOMOGRAPH}){UNIT_OR_HOMOGRAPH})"
