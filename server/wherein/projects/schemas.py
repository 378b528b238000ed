from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from wherein.core.limits import MAX_DESCRIPTION_LENGTH, MAX_PROJECT_TITLE_LENGTH
from wherein.core.pagination import Page
from wherein.core.schema import InputSchema, Schema

ProjectTitle = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PROJECT_TITLE_LENGTH)
]
ProjectDescription = Annotated[str, StringConstraints(max_length=MAX_DESCRIPTION_LENGTH)]


class ProjectCreation(InputSchema):
    title: ProjectTitle
    description: ProjectDescription = ""


class ProjectUpdate(InputSchema):
    title: ProjectTitle | None = None
    description: ProjectDescription | None = None


class ProjectQuery(InputSchema):
    search: str = Field(default="", max_length=MAX_PROJECT_TITLE_LENGTH)
    cursor: str | None = None


class ProjectSummary(Schema):
    id: UUID
    title: str
    run_count: int
    updated_at: datetime


class ProjectResponse(ProjectSummary):
    description: str
    created_at: datetime


class ProjectPage(Page[ProjectSummary]):
    pass
