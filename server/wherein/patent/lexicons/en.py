from wherein.patent.lexicons.lexicon import (
    HeadingPatterns,
    Lexicon,
    ReferencePatterns,
    ReferenceWording,
)
from wherein.patent.text.patterns import SPACE, match_words

# Their periods end no sentence. Text in the other languages uses them too.
ABBREVIATIONS = """e.g, i.e, fig, figs, no, nos, approx, ca, cf, vs, wt, vol, mol, eq, seq, resp,
    u.s, pat, al, sp, spp, subsp, var, inc, corp, ltd"""
PRECEDING = match_words("preceding, previous, foregoing, above, aforementioned")
QUANTIFIER = match_words(
    "any, any one, anyone, either, either one, one, at least one, one or more, any one or more"
)
SELECTOR = rf"{QUANTIFIER}{SPACE}(?:of\s++)?(?:the\s++)?(?:{PRECEDING}{SPACE})?"
CLAIM = match_words("claim, claims, claim(s), claim no., claim number")
SUBJECT = r"(?:\s++of\s++(?:the\s++)?(?:present\s++)?(?:invention|disclosure))?"
EMBODIMENTS = r"(?:\s++of(?:\s++[a-z]++){0,3}?\s++embodiment(?:s|\(s\))?)"
SMALL_NUMBERS = """zero one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen"""
TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
NUMBER_WORDS = {
    **{word: value for value, word in enumerate(SMALL_NUMBERS.split())},
    **{word: value * 10 for value, word in enumerate(TENS.split(), start=2)},
}
# "About" before anything but a quantity means "around": "rotates about an axis".
QUANTITY = rf"[-+±$.]?\d|(?:half|equal|the\s++same|{'|'.join(NUMBER_WORDS)})\b(?!\s++(?:of|ax|end))"
SPATIAL_ABOUT = rf"\babout\b(?!{SPACE}(?:{QUANTITY}))"
# After any other word, a number is that word's reference numeral and starts no range.
RANGE_INTRODUCERS = match_words("""a, an, the, of, from, between, by, at, for, within, to, through,
    over, after, with, and, or, is, are, be, as, about, around, approximately, only, typically,
    preferably, example, range, measures, weighs, takes, travels, lasts""")

# Only the US has a rule on limiting words. Most of them limit only as a predicate: "the spring is
# required" does, and "the required force" does not.
INDISPENSABLE = "(?:required|necessary|essential|critical|key|important)"
LIMITING_WORDS = "|".join(
    [
        match_words("""the present invention, the invention, must, always, never, can only,
            the only, every embodiment"""),
        rf"\b(?:is|are)\s++{INDISPENSABLE}\b",
        rf"\b{INDISPENSABLE}\s++(?:feature|aspect|element|component|step)s?\b",
    ]
)
NON_LIMITING_PHRASES = "|".join(
    [
        r"\b(?:embodiment|aspect|example|scope|spirit|field|understanding|principle)s?\s++"
        r"(?:of|according\s++to)\s++the\s++(?:present\s++)?invention",
        r"\bthe\s++(?:present\s++)?invention\s++is\s++not\b",
        r"\bis\s++important\s++to\s++(?:note|understand)",
        r"\bnot\s++(?:always|only|the\s++only)",
        r"\blimit(?:ing)?\s++the\s++(?:present\s++)?invention",
    ]
)

LEXICON = Lexicon(
    references=ReferencePatterns(
        keyword=CLAIM,
        range_connector=match_words("to, through, thru"),
        or_connector=match_words("or"),
        and_connector=match_words("and, and/or") + "|&",
        selector=SELECTOR,
        is_selector_first=True,
        all_preceding_claims=(
            rf"{QUANTIFIER}{SPACE}(?:of\s++)?(?:the\s++)?"
            rf"(?:{PRECEDING}{SPACE}{CLAIM}|{CLAIM}{SPACE}above\b)"
            rf"|the\s++{PRECEDING}{SPACE}claims\b"
        ),
        previous_claim=rf"the\s++{PRECEDING}{SPACE}claim\b",
    ),
    reference_wording=ReferenceWording(
        example="claim 1",
        comma=", ",
        range_connector=" to ",
        last_connector=" or ",
        selector="any one of ",
    ),
    headings=HeadingPatterns(
        title=match_words("title, invention title") + SUBJECT,
        abstract=match_words("abstract") + SUBJECT,
        claims=match_words("""claims, claim, the claims, patent claims, listing of claims,
            listing of the claims, amendments to the claims, I claim, we claim, I/we claim,
            what is claimed, what is claimed is, what I claim is, what we claim is, it is claimed,
            the invention claimed is, that which is claimed is"""),
        background=match_words("""background, background art, prior art, related art,
            description of the related art, description of related art,
            description of the prior art, description of prior art""")
        + SUBJECT,
        description=match_words("""description, specification, field, technical field,
            field of technology, summary, brief summary, disclosure, technical problem,
            solution to problem, detailed description, brief description of the drawings,
            brief description of drawings, brief description of the figures,
            brief description of the several views of the drawing, related applications,
            cross-reference to related applications, cross-reference to related application,
            cross reference to related applications""")
        + f"(?:{EMBODIMENTS}|{SUBJECT})",
        other=match_words("""drawings, sequence listing, reference signs list, references cited,
            list of reference numerals, reference numerals, citation list,
            certificate of correction, United States Patent and Trademark Office"""),
    ),
    claim_opening=r"(?-i:[A-Z](?:[a-z]|\s))",
    transition=match_words("""comprising, comprises, consisting, wherein, characterized,
        characterised, including, having"""),
    deleted_status=match_words("canceled, cancelled, deleted"),
    amendment_status=match_words("""original, new, amended, currently amended, previously amended,
        previously presented, withdrawn, not entered, withdrawn-currently amended,
        withdrawn - currently amended, withdrawn and currently amended"""),
    page_header=r"page \d+(?: of \d+)?",
    figure_keyword="|".join(
        rf"{stem}(?<!\w{stem})(?i:ures?|s)?\.?" for stem in ("FIG", "Fig", "fig")
    ),
    patent_keyword=match_words("patent, patents, pat, publication, pub, application, appl, ser")
    + r"\.?(?: (?:nos?\b\.?|numbers?))?",
    indefinite_words=match_words("""about, approximately, substantially, relatively, similar,
        suitable, large, such as, for example, e.g., preferably, or the like, and the like, etc"""),
    definite_phrases=SPATIAL_ABOUT
    + r"|\blarge-|"
    + match_words("""suitable for, suitable to, large language, large intestine, large enough,
        as large as, large cell, relatively movable, relatively rotatable, relatively slidable,
        relatively move, relatively moves, relatively moving, relatively rotate, relatively to,
        relatively prime, most similar"""),
    unit_names={
        "nm": "nanometer, nanometre",
        "μm": "micrometer, micrometre, micron",
        "mm": "millimeter, millimetre",
        "cm": "centimeter, centimetre",
        "m": "meter, metre",
        "km": "kilometer, kilometre",
        "inch": "inch, inches",
        "ft": "foot, feet",
        "mg": "milligram",
        "g": "gram",
        "kg": "kilogram, kilo",
        "lb": "pound, lbs",
        "oz": "ounce",
        "μs": "microsecond",
        "ms": "millisecond, msec",
        "s": "second, sec",
        "min": "minute, mins",
        "h": "hour, hr",
        "day": "day",
        "week": "week",
        "month": "month",
        "year": "year",
        "mol": "mole",
        "mM": "millimolar",
        "M": "molar",
        "K": "kelvin",
        "°": "degree, deg, degrees Celsius, degrees C",
        "°F": "degrees Fahrenheit, degrees F",
        "%": "percent, per cent, wt%, wt %, wt.%, wt. %, weight percent, vol%, mol%",
        "mL": "milliliter, millilitre",
        "L": "liter, litre",
        "N": "newton",
        "Nm": "newton-meter, newton-metre, newton meter, newton metre",
        "Pa": "pascal",
        "kPa": "kilopascal",
        "MPa": "megapascal",
        "mV": "millivolt",
        "V": "volt",
        "mA": "milliampere, milliamp",
        "A": "ampere, amp",
        "W": "watt",
        "kW": "kilowatt",
        "J": "joule",
        "Ω": "ohm",
        "kΩ": "kohm, kilohm, kiloohm",
        "μF": "microfarad",
        "μH": "microhenry, microhenries",
        "T": "tesla",
        "lm": "lumen",
        "bit": "bit",
        "byte": "byte",
        "fps": "frames per second",
        "Hz": "hertz",
        "kHz": "kilohertz",
        "MHz": "megahertz",
        "GHz": "gigahertz",
        "rpm": "revolutions per minute",
        "dB": "decibel",
        "cycles": "cycle, times",
    },
    # After a reference numeral: "the pin 24 second end", "the link 24 times out".
    unit_homographs=r"second(?<=\d\d second)(?= [a-z])|"
    + match_words("times out, cycles through, cycles between, meters the, bit line, bit lines"),
    counters=match_words("parts, part by, wt, weight, mass, mol, mole, moles, vol, or more"),
)
