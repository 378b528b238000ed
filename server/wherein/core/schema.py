"""Base classes of the Pydantic models. Python fields are snake_case; JSON is camelCase."""

import re

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text)


def sanitize_field(value: object) -> object:
    if isinstance(value, str):
        return remove_unstorable_characters(value)
    if isinstance(value, list):
        return [sanitize_field(item) if isinstance(item, str) else item for item in value]
    return value


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class InputSchema(Schema):
    """Data from outside the server: a request body or a language model's reply."""

    model_config = ConfigDict(
        extra="forbid", from_attributes=False, json_schema_serialization_defaults_required=False
    )

    @model_validator(mode="before")
    @classmethod
    def sanitize_fields(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        return {sanitize_field(name): sanitize_field(value) for name, value in data.items()}
