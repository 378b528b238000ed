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
    "length": {"nm": 1e-9, "μm": 1e-6, "mm": 1e-3, "cm": 0.01, "m": 1, "km": 1e3}
    | {"Å": 1e-10, "inch": 0.0254, "ft": 0.3048},
    "catheter size": {"Fr": 1},
    "mass": {"ng": 1e-9, "μg": 1e-6, "mg": 1e-3, "g": 1, "kg": 1e3}
    | {"oz": 28.349523125, "lb": 453.59237},
    "molecular mass": {"Da": 1, "kDa": 1e3, "g/mol": 1},
    "amount": {"μmol": 1e-6, "mmol": 1e-3, "mol": 1},
    "concentration": {"nM": 1e-9, "μM": 1e-6, "mM": 1e-3, "M": 1}
    | {"μmol/L": 1e-6, "mmol/L": 1e-3, "mol/L": 1},
    "biological activity": {"IU": 1},
    "time": {"ps": 1e-12, "ns": 1e-9, "μs": 1e-6, "ms": 1e-3, "s": 1}
    | {"min": 60, "h": 3600, "day": 86_400, "week": 604_800},
    "calendar time": {"month": 1, "year": 12},
    # "Degrees", 度 and 도 name both angles and Celsius temperatures.
    "degrees": {"°": 1, "º": 1, "˚": 1, "°C": 1, "° C": 1},
    "fahrenheit": {"°F": 1, "° F": 1},
    "kelvin": {"K": 1},
    "ratio": {"%": 0.01, "ppm": 1e-6, "ppb": 1e-9},
    "volume": {"μL": 1e-6, "μl": 1e-6, "mL": 1e-3, "ml": 1e-3, "cc": 1e-3, "L": 1},
    "force": {"mN": 1e-3, "N": 1, "kN": 1e3, "kgf": 9.80665},
    "torque": {"Nm": 1, "N·m": 1, "N-m": 1, "N.m": 1, "N m": 1},
    "pressure": {"Pa": 1, "kPa": 1e3, "MPa": 1e6, "GPa": 1e9, "mbar": 100, "bar": 1e5}
    | {"psi": 6894.757, "atm": 101_325, "mmHg": 133.322, "Torr": 133.322, "mTorr": 0.133322},
    "viscosity": {"cP": 1e-3, "mPa·s": 1e-3, "Pa·s": 1},
    "voltage": {"μV": 1e-6, "mV": 1e-3, "V": 1, "kV": 1e3},
    "current": {"nA": 1e-9, "μA": 1e-6, "mA": 1e-3, "A": 1},
    "charge": {"mAh": 1e-3, "mA·h": 1e-3, "Ah": 1, "A·h": 1},
    "power": {"μW": 1e-6, "mW": 1e-3, "W": 1, "kW": 1e3, "MW": 1e6},
    "energy": {"mJ": 1e-3, "J": 1, "kJ": 1e3, "Wh": 3600, "W·h": 3600, "kWh": 3.6e6, "kW·h": 3.6e6},
    "particle energy": {"eV": 1, "keV": 1e3, "MeV": 1e6},
    "resistance": {"mΩ": 1e-3, "Ω": 1, "kΩ": 1e3, "MΩ": 1e6},
    "capacitance": {"pF": 1e-12, "nF": 1e-9, "μF": 1e-6},
    "inductance": {"nH": 1e-9, "μH": 1e-6, "mH": 1e-3},
    "flux density": {"μT": 1e-6, "mT": 1e-3, "T": 1},
    "illuminance": {"lx": 1, "lux": 1},
    "luminous flux": {"lm": 1},
    "frame rate": {"fps": 1},
    "frequency": {"Hz": 1, "kHz": 1e3, "MHz": 1e6, "GHz": 1e9},
    "rotation": {"rpm": 1, "RPM": 1, "r/min": 1},
    "speed": {"mph": 1},
    "level": {"dB": 1, "dBm": 1},
    "data": {"bit": 0.125, "byte": 1, "kB": 1e3, "KB": 1e3, "MB": 1e6, "GB": 1e9, "TB": 1e12},
    "data rate": {"kbps": 1e3, "Mbps": 1e6, "Gbps": 1e9},
    "repetitions": {"cycles": 1},
}
UNITS = {
    symbol: Unit(dimension, Decimal(str(scale)))
    for dimension, scales in SCALES_BY_DIMENSION.items()
    for symbol, scale in scales.items()
}
CHARACTER_VARIANTS = [("μ", "\N{MICRO SIGN}"), ("μ", "u"), ("·", "⋅"), ("·", "・")]
# Single characters that stand for a symbol, such as ℃ and ㎜.
LIGATURES = [chr(code) for code in (*range(0x2100, 0x2127), *range(0x3380, 0x33E0))]


def list_spellings() -> dict[str, Unit]:
    spellings = dict(UNITS)
    for character, variant in CHARACTER_VARIANTS:
        spellings |= {symbol.replace(character, variant): unit for symbol, unit in UNITS.items()}
    del spellings["us"]  # The pronoun is more common than the microsecond.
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
