import pytest

from tests.support.translations import check_pair, summarize_findings


@pytest.mark.parametrize(
    ("direction", "source_text", "text"),
    [
        ("en>ja", "The ratio is 1.035.", "比は１．０３５である。"),
        ("en>ja", "A first arm and a second arm turn.", "第1のアーム及び第２のアームが回る。"),
        ("en>zh-Hans", "The weight is 3 to 5 million.", "分子量为300万至500万。"),
        ("en>ja", "The width is half of the length.", "幅は長さの１／２である。"),
        ("zh-Hans>en", "设有三个弹簧。", "Three springs are provided."),
        ("zh-Hans>ja", "第十二机臂有三个孔。", "第１２のアームは３つの孔を有する。"),
        ("zh-Hans>ko", "第一二极管导通。", "제1 다이오드가 도통된다."),
        ("zh-Hans>en", "含量为百分之五十。", "The content is 50%."),
        ("zh-Hans>en", "间隙为0 .5毫米。", "The gap is 0.5 mm."),
        ("zh-Hans>en", "温度为零下20度。", "The temperature is -20°C."),
        ("zh-Hans>en", "温度为10℃-20℃。", "The temperature is 10°C to 20°C."),
        ("en>zh-Hans", "It lasts 15,000 or 3 million cycles.", "其寿命为1.5万次或300万次。"),
        ("en>ja", "It is left for an hour.", "１時間放置する。"),
        ("en>ko", "It lasts 15,000 cycles.", "1만 5천 회를 견딘다."),
        ("en>ja", "The twenty-first pin has a pair of ribs.", "第２１のピンは１対のリブを有する。"),
        (
            "en>ja",
            "The secondary cell is read once per second.",
            "２次電池は１秒あたり１回読まれる。",
        ),
        ("en>zh-Hans", "A 3D sensor detects CO2 over 5 m².", "三维传感器检测5平方米内的二氧化碳。"),
        ("ko>en", "세 개의 스프링(130)이 있다.", "There are 3 springs 130."),
        ("ja>en", "アーム１１０，１２０が回る。", "The arms 110 and 120 turn."),
        ("ja>en", "平成２０年３月５日に出願された。", "It was filed on March 5, 2008."),
        (
            "en>ja",
            "The rib 12a in FIG. 2A is 5m long.",
            "図２Ａのリブ１２ａの長さは５メートルである。",
        ),
        ("en>ja", "The arm 10 turns until the arm 10 stops.", "アーム１０は停止するまで回る。"),
    ],
)
def test_equivalent_numbers_pass(direction, source_text, text):
    assert summarize_findings(check_pair(direction, source_text, text)) == []


@pytest.mark.parametrize(
    ("direction", "source_text", "text", "expected_excerpts"),
    [
        ("en>ja", "The ratio is 1.035.", "比は１．０６５である。", ("1.035", "１．０６５")),
        ("en>ko", "The ratio is 1.035.", "비율은 1,035이다.", ("1.035", "1,035")),
        ("en>ko", "The gap is 1.50 mm.", "간격은 1.5 mm이다.", ("1.50", "1.5")),
        ("en>zh-Hans", "The gap is 5 mm.", "间隙为5厘米。", ("5 mm", "5厘米")),
        ("en>ja", "The dose is 5 mg.", "用量は５ｍＬである。", ("5 mg", "５ｍＬ")),
        ("en>ko", "It is kept at 40 °F.", "40℃로 유지된다.", ("40 °F", "40℃")),
        ("en>zh-Hans", "It works at -20°C.", "其在20℃下工作。", ("-20", "20")),
        ("en>zh-Hans", "It lasts 3 million cycles.", "其寿命为30万次。", ("3 million", "30万")),
        ("en>zh-Hans", "It lasts 3 million cycles.", "其寿命为3万次。", ("3 million", "3万")),
        ("en>zh-Hant", "The rib 12a bends.", "肋12b彎曲。", ("12a", "12b")),
        ("en>zh-Hans", "See FIG. 2A.", "参见图2C。", ("2A", "2C")),
        ("en>zh-Hans", "It has at least two ribs.", "其具有至少三个肋。", ("two", "三个")),
        ("zh-Hans>en", "第二机臂转动。", "The third arm turns.", ("第二", "third")),
        ("en>ja", "R1 is methyl.", "Ｒ２はメチルである。", ("1", "２")),
    ],
)
def test_changed_number_is_reported(direction, source_text, text, expected_excerpts):
    findings = check_pair(direction, source_text, text)

    assert summarize_findings(findings) == [("changed_number", *expected_excerpts)]


def test_dropped_reference_numeral_is_reported():
    findings = check_pair("en>ko", "The sleeve 120 slides.", "슬리브는 미끄러진다.")

    assert summarize_findings(findings) == [("missing_number", "120", "")]


def test_added_number_is_reported():
    findings = check_pair("ja>en", "スリーブは摺動する。", "The sleeve slides 25 mm.")

    assert summarize_findings(findings) == [("added_number", "", "25")]
