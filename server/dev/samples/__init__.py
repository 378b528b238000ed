"""Sample model replies about one invention, a foldable drone arm, in all five languages."""

from pydantic_core import to_json

from dev.samples import discovery, drafting, fto, mock_exam, rewrite, strategy, translation
from dev.samples.types import PromptData

REPLY_BUILDERS = (
    drafting.REPLY_BUILDERS
    | rewrite.REPLY_BUILDERS
    | discovery.REPLY_BUILDERS
    | strategy.REPLY_BUILDERS
    | mock_exam.REPLY_BUILDERS
    | fto.REPLY_BUILDERS
    | translation.REPLY_BUILDERS
)


def build_sample_reply(schema_name: str, data: PromptData) -> str:
    return to_json(REPLY_BUILDERS[schema_name](data)).decode()
