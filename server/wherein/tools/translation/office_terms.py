import tomllib
from importlib.resources import files
from typing import Literal

from wherein.patent.translation import Direction

TABLE = tomllib.loads((files("wherein.tools.translation") / "office_terms.toml").read_text("utf-8"))


def get_office_terms(
    group: Literal["unambiguous", "ambiguous"], direction: Direction
) -> dict[str, str]:
    """Return the target office's term for each source term of `group`."""
    source_index, target_index = map(TABLE["languages"].index, direction)
    return {row[source_index]: row[target_index] for row in TABLE[group]}
