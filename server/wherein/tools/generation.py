"""Requests a validated, structured reply from the language model."""

import asyncio
import json
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Generic, TypeVar

from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError
from pydantic_core import to_jsonable_python

from wherein.core.schema import InputSchema
from wherein.integrations.language_model import CompletionRequest, InputImage, Message
from wherein.patent.languages import LANGUAGE_NAMES, Language
from wherein.tools.context import ToolContext
from wherein.tools.failures import FailureCode, ToolError
from wherein.tools.strict_schema import JsonSchema, build_strict_schema

ReplyT = TypeVar("ReplyT", bound=InputSchema)

ATTEMPT_COUNT = 2

TEMPLATES = Environment(
    loader=PackageLoader("wherein", "tools"),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class Prompt(Generic[ReplyT]):
    """The template `<package>/prompts/<name>.md.j2` and the type of its reply."""

    package: str
    name: str
    reply_type: type[ReplyT]

    @property
    def schema_name(self) -> str:
        return f"{self.package}_{self.name}"

    @cached_property
    def json_schema(self) -> JsonSchema:
        return {"title": self.schema_name} | build_strict_schema(self.reply_type)

    def parse_reply(self, text: str) -> ReplyT:
        """Ignore a code fence and extra keys, which a model adds unless the schema is enforced."""
        json_object = text[text.find("{") : text.rfind("}") + 1]
        return self.reply_type.model_validate_json(json_object, extra="ignore")

    def render_instructions(self, language: Language, variables: Mapping[str, object]) -> str:
        return TEMPLATES.get_template("prompts/system.md.j2").render(
            task_template=f"{self.package}/prompts/{self.name}.md.j2",
            language=language,
            language_name=LANGUAGE_NAMES[language],
            **variables,
        )


def describe_validation_error(error: ValidationError) -> list[str]:
    return [
        f"{'.'.join(map(str, detail['loc'])) or 'reply'}: {detail['msg']}"
        for detail in error.errors()
    ]


async def generate_reply(
    context: ToolContext,
    prompt: Prompt[ReplyT],
    data: Mapping[str, object],
    *,
    variables: Mapping[str, object] | None = None,
    images: Sequence[InputImage] = (),
    find_problems: Callable[[ReplyT], list[str]] | None = None,
) -> ReplyT:
    """Return the model's reply, after one corrective retry if it is invalid or has problems.

    `variables` fill the template, which becomes the system message, so they must be values that
    code chose. User text and earlier model output belong in `data`, which is sent as JSON.
    """
    language = context.output_language
    payload = to_jsonable_python({"outputLanguage": language, **data})
    messages = [
        Message("system", prompt.render_instructions(language, variables or {})),
        Message("user", json.dumps(payload, ensure_ascii=False), images),
    ]
    for _ in range(ATTEMPT_COUNT):
        request = CompletionRequest(prompt.schema_name, prompt.json_schema, messages)
        completion = await context.model.request_completion(request)
        try:
            reply = prompt.parse_reply(completion.text)
        except ValidationError as error:
            problems = describe_validation_error(error)
        else:
            problems = await asyncio.to_thread(find_problems, reply) if find_problems else []
            if not problems:
                return reply
        correction = TEMPLATES.get_template("prompts/correction.md.j2").render(
            problems_json=json.dumps(problems, ensure_ascii=False)
        )
        messages = [*messages, Message("assistant", completion.text), Message("user", correction)]
    message = f"{prompt.schema_name} reply has {len(problems)} problems after its retry"
    raise ToolError(FailureCode.INVALID_OUTPUT, message)
