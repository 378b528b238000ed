import json

import httpx
import pytest

from wherein.integrations.chat_completions import ChatCompletionsModel, ChatCompletionsSettings
from wherein.integrations.language_model import CompletionRequest, InputImage, Message
from wherein.integrations.retry_after import parse_retry_delay
from wherein.tools.failures import ToolError

SCHEMA = {"type": "object"}
RETRY_AT_ONCE = {"Retry-After": "0"}


@pytest.fixture
def provider(respx_mock):
    route = respx_mock.post("http://127.0.0.1/v1/chat/completions")
    return route.mock(return_value=build_response())


def build_response(finish_reason="stop", **message):
    choice = {"message": {"content": "{}"} | message, "finish_reason": finish_reason}
    return httpx.Response(200, json={"choices": [choice]})


def request_completion(images=(), **overrides):
    settings = ChatCompletionsSettings(
        _env_file=None,
        base_url="http://127.0.0.1/v1/",
        api_key="key",
        model="model",
        provider_name="Provider",
        **overrides,
    )
    messages = [Message("system", "Instructions"), Message("user", "Data", images)]
    return ChatCompletionsModel(settings).request_completion(
        CompletionRequest("reply", SCHEMA, messages)
    )


def get_sent_body(provider):
    return json.loads(provider.calls.last.request.content)


async def test_request_asks_for_strict_schema(provider):
    await request_completion()

    assert get_sent_body(provider)["response_format"] == {
        "type": "json_schema",
        "json_schema": {"name": "reply", "strict": True, "schema": SCHEMA},
    }


async def test_request_asks_provider_not_to_store_it(provider):
    await request_completion()

    assert get_sent_body(provider)["store"] is False


async def test_store_parameter_can_be_omitted(provider):
    await request_completion(send_store_false=False)

    assert "store" not in get_sent_body(provider)


async def test_json_object_mode_puts_schema_in_system_message(provider):
    await request_completion(response_format="json_object")

    body = get_sent_body(provider)
    assert body["response_format"] == {"type": "json_object"}
    assert body["messages"][0]["content"].endswith('{"type": "object"}')


async def test_image_is_sent_as_data_url(provider):
    await request_completion(images=[InputImage("image/png", b"png")])

    image_part = get_sent_body(provider)["messages"][1]["content"][1]
    assert image_part == {"type": "image_url", "image_url": {"url": "data:image/png;base64,cG5n"}}


@pytest.mark.parametrize("status_code", [408, 409, 429, 500, 503])
async def test_transient_status_is_retried(provider, status_code):
    provider.side_effect = [httpx.Response(status_code, headers=RETRY_AT_ONCE), build_response()]

    assert (await request_completion()).text == "{}"


async def test_retries_stop_at_max_attempts(provider):
    provider.return_value = httpx.Response(503, headers=RETRY_AT_ONCE)

    with pytest.raises(ToolError) as caught:
        await request_completion(max_attempts=3)

    assert (caught.value.code, provider.call_count) == ("provider_unavailable", 3)


async def test_connection_failure_is_provider_unavailable(provider):
    provider.side_effect = httpx.ConnectError("refused")

    with pytest.raises(ToolError) as caught:
        await request_completion(max_attempts=1)

    assert caught.value.code == "provider_unavailable"


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        (build_response(refusal="I cannot help."), "model_refused"),
        (build_response(finish_reason="content_filter"), "model_refused"),
        (build_response(finish_reason="length"), "output_truncated"),
        (
            httpx.Response(429, json={"error": {"type": "insufficient_quota"}}),
            "provider_quota_exceeded",
        ),
        (
            httpx.Response(400, json={"error": {"code": "context_length_exceeded"}}),
            "input_too_long",
        ),
        (httpx.Response(401, json=[{"error": {"message": "bad key"}}]), "provider_rejected"),
        (httpx.Response(429, headers={"Retry-After": "600"}), "provider_unavailable"),
    ],
)
async def test_final_failure_has_its_own_code_and_no_retry(provider, response, expected_code):
    provider.return_value = response

    with pytest.raises(ToolError) as caught:
        await request_completion()

    assert (caught.value.code, provider.call_count) == (expected_code, 1)


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({"retry-after-ms": "1500", "retry-after": "9"}, 1.5),
        ({"retry-after": "7"}, 7),
        ({"retry-after": "Wed, 21 Oct 2015 07:28:00 GMT"}, 0),
        ({"retry-after": "soon"}, None),
        ({}, None),
    ],
)
def test_retry_delay_is_read_from_headers(headers, expected):
    assert parse_retry_delay(httpx.Headers(headers)) == expected
