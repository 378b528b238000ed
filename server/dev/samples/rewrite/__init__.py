"""Sample rewrites. Each action has a list of substitutions, of which the last matches any text."""

import re

from dev.samples.files import load_sample
from dev.samples.types import PromptData, ReplyBuilders


def build_rewrite(data: PromptData) -> object:
    text = data["targetText"].strip()
    rules = load_sample("rewrite", data["outputLanguage"])[data["action"]]
    rule = next(
        rule
        for rule in rules
        if data["targetKind"] in rule.get("kinds", [data["targetKind"]])
        and re.search(rule["pattern"], text, re.DOTALL)
    )
    return {
        "text": re.sub(rule["pattern"], rule["replacement"], text, count=1, flags=re.DOTALL),
        "addedFeatures": [{"quote": None} | feature for feature in rule.get("features", [])],
        "explanation": rule["explanation"],
    }


REPLY_BUILDERS: ReplyBuilders = {"rewrite_block": build_rewrite, "rewrite_support": build_rewrite}
