from wherein.patent.checks import check_text
from wherein.patent.languages import Language
from wherein.patent.offices import OFFICE_BY_LANGUAGE, Office

LAMP = "A lamp comprising a base."


def number_claims(*texts):
    return "\n".join(f"{number}. {text}" for number, text in enumerate(texts, start=1))


def run_checks(text, language="en", office=None):
    return check_text(text, Language(language), Office(office or OFFICE_BY_LANGUAGE[language]))


def list_findings(code, text, **options):
    return [finding for finding in run_checks(text, **options).findings if finding.code == code]


def list_params(code, text, **options):
    return [
        (finding.claim_number, finding.params) for finding in list_findings(code, text, **options)
    ]


def list_excerpts(code, text, **options):
    return [finding.excerpt for finding in list_findings(code, text, **options)]
