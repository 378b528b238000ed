"""The provision that each office cites for each ground. The model never chooses one."""

from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.tools.mock_exam.schemas import Ground

Statutes = dict[Ground, str]

# Each office has an English table, and one in its own language. CN rule numbers are those in
# force since 2024-01-20.
STATUTES: dict[tuple[Office, Language], Statutes] = {
    (Office.US, Language.EN): {
        Ground.ELIGIBILITY: "35 U.S.C. 101",
        Ground.NOVELTY: "35 U.S.C. 102",
        Ground.INVENTIVE_STEP: "35 U.S.C. 103",
        Ground.UNITY: "35 U.S.C. 121",
        Ground.CLARITY: "35 U.S.C. 112(b)",
        Ground.CLAIM_FORM: "35 U.S.C. 112(d), (e); 37 CFR 1.75",
        Ground.SUPPORT: "35 U.S.C. 112(a)",
        Ground.ENABLEMENT: "35 U.S.C. 112(a)",
    },
    (Office.EP, Language.EN): {
        Ground.ELIGIBILITY: "Art. 52, 53 EPC",
        Ground.NOVELTY: "Art. 54 EPC",
        Ground.INVENTIVE_STEP: "Art. 56 EPC",
        Ground.UNITY: "Art. 82 EPC",
        Ground.CLARITY: "Art. 84 EPC",
        Ground.CLAIM_FORM: "Rule 43 EPC",
        Ground.SUPPORT: "Art. 84 EPC",
        Ground.ENABLEMENT: "Art. 83 EPC",
    },
    (Office.CN, Language.EN): {
        Ground.ELIGIBILITY: "Patent Law 2(2), 5, 25",
        Ground.NOVELTY: "Patent Law 22(2)",
        Ground.INVENTIVE_STEP: "Patent Law 22(3)",
        Ground.UNITY: "Patent Law 31(1)",
        Ground.CLARITY: "Patent Law 26(4)",
        Ground.CLAIM_FORM: "Implementing Rules 22–25",
        Ground.SUPPORT: "Patent Law 26(4)",
        Ground.ENABLEMENT: "Patent Law 26(3)",
    },
    (Office.CN, Language.ZH_HANS): {
        Ground.ELIGIBILITY: "专利法第2条第2款、第5条、第25条",
        Ground.NOVELTY: "专利法第22条第2款",
        Ground.INVENTIVE_STEP: "专利法第22条第3款",
        Ground.UNITY: "专利法第31条第1款",
        Ground.CLARITY: "专利法第26条第4款",
        Ground.CLAIM_FORM: "实施细则第22至25条",
        Ground.SUPPORT: "专利法第26条第4款",
        Ground.ENABLEMENT: "专利法第26条第3款",
    },
    (Office.TW, Language.EN): {
        Ground.ELIGIBILITY: "Patent Act 21, 24",
        Ground.NOVELTY: "Patent Act 22(1)",
        Ground.INVENTIVE_STEP: "Patent Act 22(2)",
        Ground.UNITY: "Patent Act 33",
        Ground.CLARITY: "Patent Act 26(2)",
        Ground.CLAIM_FORM: "Patent Act 26(4); Rules 18–20",
        Ground.SUPPORT: "Patent Act 26(2)",
        Ground.ENABLEMENT: "Patent Act 26(1)",
    },
    (Office.TW, Language.ZH_HANT): {
        Ground.ELIGIBILITY: "專利法第21條、第24條",
        Ground.NOVELTY: "專利法第22條第1項",
        Ground.INVENTIVE_STEP: "專利法第22條第2項",
        Ground.UNITY: "專利法第33條",
        Ground.CLARITY: "專利法第26條第2項",
        Ground.CLAIM_FORM: "專利法第26條第4項、施行細則第18至20條",
        Ground.SUPPORT: "專利法第26條第2項",
        Ground.ENABLEMENT: "專利法第26條第1項",
    },
    (Office.KR, Language.EN): {
        Ground.ELIGIBILITY: "Patent Act 29(1), 32",
        Ground.NOVELTY: "Patent Act 29(1)",
        Ground.INVENTIVE_STEP: "Patent Act 29(2)",
        Ground.UNITY: "Patent Act 45",
        Ground.CLARITY: "Patent Act 42(4)(ii)",
        Ground.CLAIM_FORM: "Patent Act 42(8); Decree 5",
        Ground.SUPPORT: "Patent Act 42(4)(i)",
        Ground.ENABLEMENT: "Patent Act 42(3)(i)",
    },
    (Office.KR, Language.KO): {
        Ground.ELIGIBILITY: "특허법 제29조제1항 본문, 제32조",
        Ground.NOVELTY: "특허법 제29조제1항",
        Ground.INVENTIVE_STEP: "특허법 제29조제2항",
        Ground.UNITY: "특허법 제45조",
        Ground.CLARITY: "특허법 제42조제4항제2호",
        Ground.CLAIM_FORM: "특허법 제42조제8항, 시행령 제5조",
        Ground.SUPPORT: "특허법 제42조제4항제1호",
        Ground.ENABLEMENT: "특허법 제42조제3항제1호",
    },
    (Office.JP, Language.EN): {
        Ground.ELIGIBILITY: "Patent Act 29(1), 32",
        Ground.NOVELTY: "Patent Act 29(1)",
        Ground.INVENTIVE_STEP: "Patent Act 29(2)",
        Ground.UNITY: "Patent Act 37",
        Ground.CLARITY: "Patent Act 36(6)(ii)",
        Ground.CLAIM_FORM: "Patent Act 36(6)(iv); Rule 24-3",
        Ground.SUPPORT: "Patent Act 36(6)(i)",
        Ground.ENABLEMENT: "Patent Act 36(4)(i)",
    },
    (Office.JP, Language.JA): {
        Ground.ELIGIBILITY: "特許法29条1項柱書、32条",
        Ground.NOVELTY: "特許法29条1項",
        Ground.INVENTIVE_STEP: "特許法29条2項",
        Ground.UNITY: "特許法37条",
        Ground.CLARITY: "特許法36条6項2号",
        Ground.CLAIM_FORM: "特許法36条6項4号、施行規則24条の3",
        Ground.SUPPORT: "特許法36条6項1号",
        Ground.ENABLEMENT: "特許法36条4項1号",
    },
}


def get_statutes(office: Office, language: Language) -> Statutes:
    """Return the citations in `language` if that is the office's own, and otherwise in English."""
    return STATUTES.get((office, language), STATUTES[office, Language.EN])
