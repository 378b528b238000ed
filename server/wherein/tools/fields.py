"""Field types that several tools share."""

from typing import Annotated

from pydantic import StringConstraints

from wherein.core.limits import MAX_DESCRIPTION_LENGTH, MAX_RUN_TEXT_LENGTH, MIN_DESCRIPTION_LENGTH

Description = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_DESCRIPTION_LENGTH
    ),
]
PastedText = Annotated[str, StringConstraints(max_length=MAX_RUN_TEXT_LENGTH)]
NonEmptyText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
