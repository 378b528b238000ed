from enum import StrEnum


class Level(StrEnum):
    """An objection's severity or a product element's risk, highest first."""

    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


def get_level_index(level: Level) -> int:
    """The sort key that puts the highest level first."""
    return list(Level).index(level)
