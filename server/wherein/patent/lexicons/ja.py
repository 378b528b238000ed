from wherein.patent.lexicons.lexicon import (
    HeadingPatterns,
    Lexicon,
    ReferencePatterns,
    ReferenceWording,
)
from wherein.patent.text.patterns import SPACE, match_cjk_words

CLAIM = match_cjk_words("請求項, 特許請求の範囲, 請求の範囲")
AMONG = match_cjk_words("の, のうち, のうちの, の内, の内の, 中, 中の, までの, までのうち")
ANY = match_cjk_words("いずれか, 何れか, いづれか, どれか, どちらか")
ITEM = match_cjk_words("一項, 1項, 一つ, 1つ, ひとつ, 一方, 一, 1, 項, 請求項")
SELECTOR = rf"{SPACE}(?:{AMONG}{SPACE}、?)?{ANY}(?:{SPACE}の?{ITEM})?"
PRECEDING = match_cjk_words("先行する, 先行, 前記, 上記, 前述の, 先の")

LEXICON = Lexicon(
    references=ReferencePatterns(
        keyword=rf"{CLAIM}(?:{SPACE}第)?",
        number_prefix="第",
        number_suffix="項",
        range_connector=match_cjk_words("から, 乃至, ないし, ー"),
        or_connector=match_cjk_words("又は, または, 若しくは, もしくは, 或いは, あるいは"),
        and_connector=match_cjk_words("及び, および, 並びに, ならびに, と, 及び/又は"),
        selector=SELECTOR,
        all_preceding_claims=rf"{PRECEDING}{SPACE}{CLAIM}{SELECTOR}",
        previous_claim=match_cjk_words("前項, 前請求項, 直前の請求項") + "(?=に?記載)",
    ),
    reference_wording=ReferenceWording(
        example="請求項１",
        comma="、",
        range_connector="から",
        last_connector="又は",
        selector="のいずれか一項",
    ),
    headings=HeadingPatterns(
        title=match_cjk_words("発明の名称, 考案の名称"),
        abstract=match_cjk_words("要約書, 要約"),
        claims=match_cjk_words("特許請求の範囲, 請求の範囲, 実用新案登録請求の範囲"),
        background=match_cjk_words("背景技術, 先行技術文献"),
        description=match_cjk_words("""明細書, 発明の詳細な説明, 考案の詳細な説明, 技術分野,
            発明の概要, 発明の開示, 発明が解決しようとする課題, 課題を解決するための手段,
            発明の効果, 図面の簡単な説明, 発明を実施するための形態,
            発明を実施するための最良の形態, 実施例, 産業上の利用可能性"""),
        other=match_cjk_words("符号の説明, 選択図, 図面, 配列表"),
    ),
    transition=match_cjk_words("備える, 備えた, 含む, 有する, からなる, 特徴とする"),
    deleted_status=match_cjk_words("削除"),
    amendment_status=match_cjk_words("補正後, 補正, 追加, 新規"),
    page_header=r"(?:\(\d+\) ?)?JP ?[\d-]++ ?[ABU]\d? [\d.]++",
    # The excluded characters form words such as 地図 (map), which take a numeral.
    figure_keyword="図(?<![地意合構]図)",
    patent_keyword=match_cjk_words("特許, 特開, 特表, 特願, 特公, 実開, 登録, 国際公開")
    + "[平昭第]?",
    indefinite_words=match_cjk_words("""約, およそ, 略, ほぼ, 実質的に, 所望により, 必要により,
        必要に応じて, 特に, 例えば, など, 好ましくは, 適宜"""),
    definite_phrases=match_cjk_words("""予約, 契約, 制約, 要約, 集約, 節約, 規約, 解約, 縮約, 約束,
        約数, 約定, 省略, 戦略, 簡略, 攻略, 略称, 略語"""),
    unit_names={
        "nm": "ナノメートル",
        "μm": "マイクロメートル, ミクロン",
        "mm": "ミリメートル, ミリ",
        "cm": "センチメートル, センチ",
        "m": "メートル",
        "km": "キロメートル",
        "inch": "インチ",
        "mg": "ミリグラム",
        "g": "グラム",
        "kg": "キログラム",
        "ms": "ミリ秒",
        "min": "分, 分間",
        "h": "時間",
        "day": "日間",
        "week": "週間",
        "month": "か月, カ月, ヶ月, ケ月, ヵ月, 箇月",
        "year": "年",
        "mol": "モル",
        "bit": "ビット",
        "byte": "バイト",
        "%": "パーセント, 質量%, 体積%, モル%",
        "mL": "ミリリットル",
        "L": "リットル",
        "N": "ニュートン",
        "Nm": "ニュートンメートル",
        "V": "ボルト",
        "A": "アンペア",
        "W": "ワット",
        "Hz": "ヘルツ",
        "dB": "デシベル",
        "cycles": "回, サイクル",
    },
    # Before most Han characters, 分 and 回 start a word such as 分割 or 回路, also in Chinese.
    unit_homographs=r"[分回](?![間以未程後前毎経繰鐘钟貝贝])[一-鿿]"
    # 3分の1 is a fraction, and 2次 is "secondary".
    + r"|分の\d|次(?<=[123]次)(?<!\d\d次)"
    # 2020年 is a date.
    + r"|年(?<=\d{3}年)|年(?<=\d{3} 年)",
    counters=match_cjk_words("つ, 個, 本, 枚, 種, 質量部, 重量部"),
)
