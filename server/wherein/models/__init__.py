"""SQLAlchemy models. Importing this package registers every table on `Base.metadata`."""

from wherein.models import (
    accounts,
    attachments,
    credits,
    documents,
    projects,
    rate_limits,
    runs,
    subscriptions,
)

__all__ = [
    "accounts",
    "attachments",
    "credits",
    "documents",
    "projects",
    "rate_limits",
    "runs",
    "subscriptions",
]
