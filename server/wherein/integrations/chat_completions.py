"""A LanguageModel for any provider that implements the Chat Completions API."""

import base64
import json
from typing import Any, Literal

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict
from tenacity import (
    AsyncRetrying,
    RetryCallState,
    retry_if_exception_type,
    stop_after_attempt,
    stop_before_delay,
    wait_exponential_jitter,
)

from wherein.core.settings import EnvironmentSettings
from wherein.integrations.language_model import Completion, CompletionRequest, Message
from wherein.integrations.retry_after import parse_retry_delay
from wherein.tools.failures import FailureCode, ToolError

CONNECT_TIMEOUT_SECONDS = 10
# A later retry could not finish inside a run's deadline, so the run fails and refunds at once.
MAX_RETRY_PERIOD_SECONDS = 150
TRANSIENT_STATUS_CODES = {408, 409, 429}


class ChatCompletionsSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="AI_")

    base_url: str
    api_key: SecretStr
    model: str
    provider_name: str
    response_format: Literal["json_schema", "json_object"] = "json_schema"
    send_store_false: bool = True
    accepts_images: bool = True
    max_attempts: int = 5
    extra_body: dict[str, Any] = Field(default_factory=dict)


class ReplyMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: ReplyMessage
    finish_reason: str | None = None


class Usage(BaseModel):
    prompt_tokens: int = 0
    completion_tokens: int = 0


class CompletionBody(BaseModel):
    choices: list[Choice] = Field(min_length=1)
    usage: Usage | None = None


class TransientProviderError(ToolError):
    def __init__(self, message: str, retry_delay_seconds: float | None = None) -> None:
        super().__init__(FailureCode.PROVIDER_UNAVAILABLE, message)
        self.retry_delay_seconds = retry_delay_seconds


def compute_retry_delay(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, TransientProviderError) and error.retry_delay_seconds is not None:
        return error.retry_delay_seconds
    return wait_exponential_jitter(max=20)(state)


def serialize_message(message: Message) -> dict[str, Any]:
    if not message.images:
        return {"role": message.role, "content": message.text}
    parts: list[dict[str, Any]] = [{"type": "text", "text": message.text}]
    for image in message.images:
        url = f"data:{image.media_type};base64,{base64.b64encode(image.content).decode()}"
        parts.append({"type": "image_url", "image_url": {"url": url}})
    return {"role": message.role, "content": parts}


def check_response_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    # The response body can quote the prompt, so only the status is reported.
    message = f"provider returned HTTP {response.status_code}"
    if response.status_code == 402 or "insufficient_quota" in response.text:
        raise ToolError(FailureCode.PROVIDER_QUOTA_EXCEEDED, message)
    if response.status_code in TRANSIENT_STATUS_CODES or response.is_server_error:
        raise TransientProviderError(message, parse_retry_delay(response.headers))
    if response.status_code == 413 or "context_length_exceeded" in response.text:
        raise ToolError(FailureCode.INPUT_TOO_LONG, message)
    raise ToolError(FailureCode.PROVIDER_REJECTED, message)


def parse_completion(response: httpx.Response) -> Completion:
    try:
        body = CompletionBody.model_validate_json(response.content)
    except ValidationError:
        raise TransientProviderError("provider response is not a chat completion") from None
    choice = body.choices[0]
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ToolError(FailureCode.MODEL_REFUSED, "model refused the request")
    if choice.finish_reason == "length":
        raise ToolError(FailureCode.OUTPUT_TRUNCATED, "finish_reason is length")
    usage = body.usage or Usage()
    return Completion(choice.message.content or "", usage.prompt_tokens, usage.completion_tokens)


class ChatCompletionsModel:
    def __init__(self, settings: ChatCompletionsSettings) -> None:
        self.settings = settings
        self.model_name = settings.model
        self.provider_name = settings.provider_name
        self.accepts_images = settings.accepts_images
        self.ssl_context = httpx.create_ssl_context()

    async def request_completion(self, request: CompletionRequest) -> Completion:
        retrying = AsyncRetrying(
            retry=retry_if_exception_type(TransientProviderError),
            wait=compute_retry_delay,
            stop=stop_after_attempt(self.settings.max_attempts)
            | stop_before_delay(MAX_RETRY_PERIOD_SECONDS),
            reraise=True,
        )
        return await retrying(self.post_request, self.build_body(request))

    def build_body(self, request: CompletionRequest) -> dict[str, Any]:
        messages = [serialize_message(message) for message in request.messages]
        response_format: dict[str, Any] = {"type": self.settings.response_format}
        if self.settings.response_format == "json_schema":
            response_format["json_schema"] = {
                "name": request.schema_name,
                "strict": True,
                "schema": request.json_schema,
            }
        else:
            schema_text = json.dumps(request.json_schema)
            messages[0]["content"] += f"\n\nThe reply must match this JSON Schema:\n{schema_text}"
        body = {"model": self.model_name, "messages": messages, "response_format": response_format}
        storage_option = {"store": False} if self.settings.send_store_false else {}
        return self.settings.extra_body | body | storage_option

    async def post_request(self, body: dict[str, Any]) -> Completion:
        # One client per request: a completion outlasts the TLS handshake by far, and the cost of
        # httpx's shared pool grows quadratically with hundreds of open connections.
        # There is no read timeout because the caller's deadline bounds the whole request.
        timeout = httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)
        try:
            async with httpx.AsyncClient(verify=self.ssl_context, timeout=timeout) as client:
                response = await client.post(
                    f"{self.settings.base_url.rstrip('/')}/chat/completions",
                    json=body,
                    headers={"Authorization": f"Bearer {self.settings.api_key.get_secret_value()}"},
                )
        except httpx.RequestError as error:
            raise TransientProviderError(f"request failed: {type(error).__name__}") from error
        check_response_status(response)
        return parse_completion(response)
