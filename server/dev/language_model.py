"""A LanguageModel that replies with samples, so the real pipelines and checks still run."""

import asyncio
import json
from enum import StrEnum

from dev.samples import build_sample_reply
from wherein.integrations.language_model import Completion, CompletionRequest
from wherein.tools.failures import FailureCode, ToolError


class FakeModelMode(StrEnum):
    OK = "ok"
    ERROR = "error"
    TIMEOUT = "timeout"
    MALFORMED = "malformed"


class FakeLanguageModel:
    model_name = "sample output"
    provider_name = "Sample AI"
    accepts_images = True

    def __init__(self, latency_seconds: float = 0) -> None:
        self.latency_seconds = latency_seconds
        self.mode = FakeModelMode.OK

    async def request_completion(self, request: CompletionRequest) -> Completion:
        mode = self.mode
        await asyncio.sleep(self.latency_seconds)
        if mode is FakeModelMode.ERROR:
            raise ToolError(FailureCode.PROVIDER_UNAVAILABLE, "FakeLanguageModel mode is error")
        if mode is FakeModelMode.TIMEOUT:
            await asyncio.Event().wait()
        if mode is FakeModelMode.MALFORMED:
            return Completion("This reply is not JSON.")
        data = json.loads(request.messages[1].text)
        return Completion(build_sample_reply(request.schema_name, data))
