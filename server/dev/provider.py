"""A local Chat Completions server that replies with the samples at a simulated speed.

`python -m dev.provider --port 9000` lets the production entry run without an AI vendor.
"""

import argparse
import asyncio
import json
import math
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

import uvicorn
from fastapi import FastAPI

from dev.samples import build_sample_reply
from dev.samples.types import PromptData

ASCII_CHARACTERS_PER_TOKEN = 4


@dataclass(frozen=True)
class ProviderSpeed:
    latency_seconds: float = 1
    tokens_per_second: float = 60

    def compute_duration(self, token_count: int) -> float:
        return self.latency_seconds + token_count / self.tokens_per_second


def estimate_token_count(text: str) -> int:
    """Count one token per four ASCII characters and one per other character."""
    ascii_count = len(text.encode("ascii", errors="ignore"))
    return math.ceil(ascii_count / ASCII_CHARACTERS_PER_TOKEN) + len(text) - ascii_count


def get_message_text(message: dict[str, Any]) -> str:
    content = message["content"]
    return content if isinstance(content, str) else str(content[0]["text"])


def get_schema_name(body: dict[str, Any]) -> str:
    if body["response_format"]["type"] == "json_schema":
        return str(body["response_format"]["json_schema"]["name"])
    # With json_object, the schema is the last line of the system message.
    return str(json.loads(get_message_text(body["messages"][0]).splitlines()[-1])["title"])


def create_provider_app(
    speed: ProviderSpeed, build_reply: Callable[[str, PromptData], str] = build_sample_reply
) -> FastAPI:
    app = FastAPI()

    @app.post("/chat/completions")
    async def create_completion(body: dict[str, Any]) -> dict[str, Any]:
        texts = [get_message_text(message) for message in body["messages"]]
        reply = build_reply(get_schema_name(body), json.loads(texts[1]))
        completion_tokens = estimate_token_count(reply)
        await asyncio.sleep(speed.compute_duration(completion_tokens))
        return {
            "choices": [{"message": {"content": reply}, "finish_reason": "stop"}],
            "usage": {
                "prompt_tokens": estimate_token_count("".join(texts)),
                "completion_tokens": completion_tokens,
            },
        }

    return app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.provider")
    parser.add_argument("--port", type=int, default=9000)
    parser.add_argument("--latency-seconds", type=float, default=ProviderSpeed.latency_seconds)
    parser.add_argument("--tokens-per-second", type=float, default=ProviderSpeed.tokens_per_second)
    arguments = parser.parse_args()
    speed = ProviderSpeed(arguments.latency_seconds, arguments.tokens_per_second)
    uvicorn.run(create_provider_app(speed), port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
