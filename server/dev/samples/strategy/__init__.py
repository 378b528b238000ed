from dev.samples.files import load_sample
from dev.samples.types import PromptData, ReplyBuilders


def build_framing(data: PromptData) -> object:
    return load_sample("strategy", data["outputLanguage"])["framing"] | {"disclosureQuote": None}


def build_portfolio(data: PromptData) -> object:
    return load_sample("strategy", data["outputLanguage"])["portfolio"]


def build_jurisdiction(data: PromptData) -> object:
    return load_sample("strategy", data["outputLanguage"])["jurisdictions"][data["office"]]


REPLY_BUILDERS: ReplyBuilders = {
    "strategy_framing": build_framing,
    "strategy_portfolio": build_portfolio,
    "strategy_jurisdiction": build_jurisdiction,
}
