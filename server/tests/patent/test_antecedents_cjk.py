import pytest

from wherein.patent.antecedents import check_antecedents
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.languages import Language


def check_claim(language, text):
    claim = ParsedClaim(id="c1", number=1, parent_numbers=[], text=text)
    return check_antecedents([claim], Language(language))


@pytest.mark.parametrize(
    ("language", "text", "excerpt", "suggestion"),
    [
        ("zh-Hans", "一种臂，包括套筒，所述弹簧推压所述套筒。", "所述弹簧", "弹簧"),
        ("zh-Hant", "一種臂，包含一套筒，該彈簧推壓該套筒。", "該彈簧", "一彈簧"),
        ("ko", "슬리브를 포함하고, 상기 스프링은 상기 슬리브를 미는 암.", "상기 스프링", "스프링"),
        ("ja", "スリーブを備え、前記ばねは前記スリーブを押すアーム。", "前記ばね", "ばね"),
    ],
)
def test_missing_term_is_reported_with_its_marker(language, text, excerpt, suggestion):
    [finding] = check_claim(language, text)

    assert (finding.excerpt, finding.params["suggestion"]) == (excerpt, suggestion)


@pytest.mark.parametrize(
    ("language", "text", "excerpt"),
    [
        ("zh-Hans", "一种泵，包括压力表，所述压力传感器为圆形。", "所述压力传感器"),
        ("zh-Hans", "一种臂，包括第一和第二连接杆，所述第三连接杆为钢。", "所述第三连接杆"),
        ("zh-Hant", "一種臂，包含複數個凸肋，該等輔助凸肋為鋼。", "該等輔助凸肋"),
        ("ko", "제1 전극을 포함하고, 상기 제2 전극은 금속인 소자.", "상기 제2 전극"),
        ("ko", "전극을 포함하고, 각각의 상기 보조 전극은 금속인 소자.", "상기 보조 전극"),
        ("ko", "회로를 포함하고, 상기 회로 기판은 평평한 소자.", "상기 회로 기판"),
        ("ja", "第１の電極を備え、前記第２の電極は金属である素子。", "前記第２の電極"),
        ("ja", "受け皿を備え、前記受け部は金属である容器。", "前記受け部"),
        ("ja", "信号を受け、前記補正された信号を送る装置。", "前記補正された信号"),
    ],
)
def test_similar_term_is_no_antecedent(language, text, excerpt):
    assert [finding.excerpt for finding in check_claim(language, text)] == [excerpt]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("zh-Hans", "一种泵，包括多个叶片，所述至少一个叶片表面为钢。"),
        ("zh-Hans", "一种泵，包括压力传\n感器(3) ， 所述压力 传感器(3)感应水压。"),
        ("zh-Hans", "根据权利要求1或2所述的泵。"),
        ("zh-Hant", "一種燈，包含一發光二極體(LED)之一晶粒，該LED晶粒為藍色。"),
        ("ko", "복수의 압력 센서를 포함하고, 상기 압력센\n서들 중 하나가 켜지는 장치."),
        ("ko", "제1 내지 제4 전극을 포함하고, 상기 제 3 전극에서부터 전류가 흐르는 소자."),
        ("ko", "수지를 포함하고, 상기 수지 100중량부에 물을 더한 조성물."),
        ("ko", "붐을 포함하고, 상기 붐도 회전하는 암."),
        ("ja", "第１及び第２の電極を備え、前記第1電極上に膜がある素子。"),
        ("ja", "値を検出する工程を含み、前記方法は、前記検出された値を送る、通信方法。"),
        ("ja", "条件に該当する場合に停止する装置。"),
    ],
)
def test_conventional_wording_has_no_finding(language, text):
    assert check_claim(language, text) == []


def test_excerpt_keeps_the_line_wrap_of_pasted_text():
    [finding] = check_claim("zh-Hans", "一种泵， 包括 壳体， 所述压力\n表(3)为圆形。")

    assert (finding.excerpt, finding.params["term"]) == ("所述压力\n表", "压力表")
