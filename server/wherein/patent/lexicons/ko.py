from wherein.patent.lexicons.lexicon import (
    HeadingPatterns,
    Lexicon,
    ReferencePatterns,
    ReferenceWording,
)
from wherein.patent.text.patterns import SPACE, match_cjk_words

RANGE_CONNECTOR = match_cjk_words("내지, 부터")
OR_CONNECTOR = match_cjk_words("또는, 혹은, 이나")
AND_CONNECTOR = match_cjk_words("및, 과, 와, 및/또는")
CONNECTOR = rf"(?:[,~-]|{RANGE_CONNECTOR}|{OR_CONNECTOR}|{AND_CONNECTOR})"
PARTICLE = match_cjk_words("에, 의, 중, 이, 을, 은, 으로, 까지, 기재, 어느, 들")
# 항 (claim) also starts nouns: 제1 항체 is "first antibody".
CLAIM_SUFFIX = rf"항(?=\n?+(?:[^가-힣]|$|{PARTICLE}|{CONNECTOR}))"
# The suffix may follow the last number only: 제1 또는 2항.
NUMBERS_WITH_SUFFIX = (
    rf"{SPACE}\d++(?:{SPACE}{CONNECTOR}{SPACE}제?{SPACE}\d++){{0,20}}{SPACE}{CLAIM_SUFFIX}"
)
CLAIM = match_cjk_words("청구항")
AMONG = match_cjk_words("중, 중의, 중에서, 의, 까지 중, 까지의")
ANY = match_cjk_words("어느, 임의의, 선택된 어느, 선택되는 어느, 적어도")
ITEM = match_cjk_words("한 항, 한 청구항, 하나, 하나의 항, 하나의 청구항, 1항, 일 항, 항")
SELECTOR = rf"{SPACE}(?:{AMONG}{SPACE})?(?:{ANY}{SPACE}{ITEM}|한{SPACE}항)"
PRECEDING = match_cjk_words("전술한, 선행하는, 선행, 이전, 앞선, 상기")
NOT_AFTER_HANGUL = r"(?<![가-힣])"

LEXICON = Lexicon(
    references=ReferencePatterns(
        keyword=rf"{CLAIM}(?:{SPACE}제)?|(?:제|\A)(?={NUMBERS_WITH_SUFFIX})",
        number_suffix=CLAIM_SUFFIX,
        range_connector=RANGE_CONNECTOR,
        or_connector=OR_CONNECTOR,
        and_connector=AND_CONNECTOR,
        selector=SELECTOR,
        all_preceding_claims=rf"{PRECEDING}{SPACE}(?:{CLAIM}|항)들?{SELECTOR}",
        previous_claim=rf"{NOT_AFTER_HANGUL}전{SPACE}항(?=에{SPACE}있)",
    ),
    reference_wording=ReferenceWording(
        example="제1항",
        comma=", ",
        range_connector=" 내지 ",
        last_connector=" 또는 ",
        selector=" 중 어느 한 항",
    ),
    headings=HeadingPatterns(
        title=match_cjk_words("발명의 명칭, 고안의 명칭"),
        abstract=match_cjk_words("요약서, 요약"),
        claims=match_cjk_words("청구범위, 특허청구범위, 특허청구의 범위, 청구의 범위"),
        background=match_cjk_words("배경기술, 발명의 배경이 되는 기술"),
        description=match_cjk_words("""명세서, 발명의 설명, 발명의 상세한 설명, 기술분야,
            발명의 내용, 해결하려는 과제, 해결하고자 하는 과제,
            과제의 해결 수단, 과제 해결 수단, 발명의 효과, 도면의 간단한 설명,
            발명을 실시하기 위한 구체적인 내용, 발명의 실시를 위한 구체적인 내용"""),
        other=match_cjk_words("부호의 설명, 대표도, 도면, 서열목록"),
    ),
    transition=match_cjk_words("포함하는, 구비하는, 특징으로 하는, 이루어진"),
    deleted_status=match_cjk_words("삭제, 삭제됨"),
    amendment_status=match_cjk_words("정정, 보정, 신설, 추가"),
    page_header=r"(?:등록특허|공개특허|등록실용신안|공개실용신안) ?[\d-]+",
    # After a noun or a numeral in parentheses, 도 is the particle "also".
    figure_keyword=r"도(?<![\w)]도)(?<!\d 도)면?",
    patent_keyword=match_cjk_words("특허, 공보, 실용신안, 출원번호, 등록번호") + "(?: ?제)?",
    indefinite_words=NOT_AFTER_HANGUL
    + rf"(?:약(?={SPACE}\d)|"
    + match_cjk_words(
        "대략, 주로, 적합한, 많은, 필요에 따라, 특히, 예를 들어, 예컨대, 바람직하게는"
    )
    + ")",
    definite_phrases=match_cjk_words("보다 많은, 더 많은, 가장 많은, 에 적합한"),
    unit_names={
        "nm": "나노미터",
        "μm": "마이크로미터, 미크론",
        "mm": "밀리미터",
        "cm": "센티미터, 센티",
        "m": "미터",
        "km": "킬로미터",
        "inch": "인치",
        "mg": "밀리그램",
        "g": "그램",
        "kg": "킬로그램",
        "ms": "밀리초",
        "s": "초",
        "min": "분",
        "h": "시간",
        "day": "일간",
        "week": "주일, 주간",
        "month": "개월",
        "year": "년",
        "bit": "비트",
        "byte": "바이트",
        "°": "도",
        "%": "퍼센트, 중량%, 질량%, 부피%, 몰%",
        "mL": "밀리리터",
        "L": "리터",
        "N": "뉴턴",
        "Nm": "뉴턴미터",
        "V": "볼트",
        "A": "암페어",
        "W": "와트",
        "Hz": "헤르츠",
        "dB": "데시벨",
        "cycles": "회, 배, 사이클",
    },
    unit_homographs=match_cjk_words("""도면, 도시, 도입, 도전, 초과, 초기, 초음파, 분리, 분할, 분석,
        분기, 분의, 분사, 회전, 회로, 회동, 배치, 배터리, 배선, 배출, 배관, 배열""")
    # 2020년 is a date.
    + r"|년(?<=\d{3}년)|년(?<=\d{3} 년)",
    counters=match_cjk_words("개, 종, 중량부"),
)
