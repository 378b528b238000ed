from typing import Literal

from wherein.core.schema import InputSchema, Schema
from wherein.tools.fields import Description, PastedText


class FtoInput(InputSchema):
    tool: Literal["fto"]
    product_description: Description
    known_patents: PastedText | None = None


class FtoOutput(Schema):
    tool: Literal["fto"] = "fto"
