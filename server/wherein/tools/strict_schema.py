"""Converts a Pydantic model to the JSON Schema subset that structured output accepts."""

from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

# Bounds and patterns are omitted because some models reject them; Pydantic enforces them instead.
COPIED_KEYWORDS = ("type", "description", "enum")


def convert_node(node: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    if "$ref" in node:
        node = definitions[node["$ref"].rpartition("/")[2]] | node
    result = {keyword: node[keyword] for keyword in COPIED_KEYWORDS if keyword in node}
    if "const" in node:
        result["enum"] = [node["const"]]
    if "anyOf" in node:
        result["anyOf"] = [convert_node(option, definitions) for option in node["anyOf"]]
    if "items" in node:
        result["items"] = convert_node(node["items"], definitions)
    if "properties" in node:
        result["properties"] = {
            name: convert_node(value, definitions) for name, value in node["properties"].items()
        }
        result["required"] = list(node["properties"])
        result["additionalProperties"] = False
    return result


def build_strict_schema(model_type: type[BaseModel]) -> JsonSchema:
    schema = model_type.model_json_schema()
    return convert_node(schema, schema.get("$defs", {}))
