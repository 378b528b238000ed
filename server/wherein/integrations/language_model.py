"""The interface between the tools and an AI provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal, Protocol


@dataclass(frozen=True)
class InputImage:
    media_type: str
    content: bytes


@dataclass(frozen=True)
class Message:
    role: Literal["system", "user", "assistant"]
    text: str
    images: Sequence[InputImage] = ()


@dataclass(frozen=True)
class CompletionRequest:
    schema_name: str
    json_schema: dict[str, Any]
    messages: Sequence[Message]


@dataclass(frozen=True)
class Completion:
    text: str
    prompt_tokens: int = 0
    completion_tokens: int = 0


class LanguageModel(Protocol):
    model_name: str
    provider_name: str
    accepts_images: bool

    async def request_completion(self, request: CompletionRequest) -> Completion:
        """Raise ToolError when the provider returns no complete reply."""
