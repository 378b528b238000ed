from string import Formatter

import pytest

from wherein.patent.export.localization import LOCALES
from wherein.patent.findings import FindingCode
from wherein.patent.languages import Language


def list_finding_placeholders(language):
    return {
        code: {name for _, name, _, _ in Formatter().parse(template) if name}
        for code, template in LOCALES[language].findings.items()
    }


def test_export_words_every_finding_except_ai_additions():
    assert set(FindingCode) - set(LOCALES[Language.EN].findings) == {
        "added_feature",
        "added_measurement",
        "added_patent_number",
    }


@pytest.mark.parametrize("language", ["zh-Hans", "zh-Hant", "ko", "ja"])
def test_translated_findings_use_the_same_placeholders(language):
    assert list_finding_placeholders(language) == list_finding_placeholders("en")
