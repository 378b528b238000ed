from dev.samples.clauses import list_clauses
from dev.samples.files import load_sample
from dev.samples.types import PromptData, ReplyBuilders


def build_objection(sample: PromptData, claim: PromptData) -> PromptData:
    clauses = list_clauses(claim["text"])
    return {
        "ground": sample["ground"],
        "severity": sample["severity"],
        "claimNumbers": [claim["number"]],
        "quote": clauses[sample["clauseIndex"] % len(clauses)],
        **{
            key: sample[key].format(number=claim["number"])
            for key in ("title", "reason", "response")
        },
    }


def build_review_reply(data: PromptData) -> object:
    claims = data["claims"]
    return {
        "objections": [
            build_objection(sample, claims[sample["claimIndex"]])
            for sample in load_sample("mock_exam", data["outputLanguage"])["objections"]
            if sample["ground"] in data["grounds"] and sample["claimIndex"] < len(claims)
        ]
    }


REPLY_BUILDERS: ReplyBuilders = {"mock_exam_review": build_review_reply}
