"""What a pipeline receives besides its form input. Pipelines never touch the database."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from wherein.core.schema import Schema
from wherein.integrations.language_model import InputImage, LanguageModel
from wherein.patent.draft import Draft
from wherein.patent.languages import Language


class Stage(StrEnum):
    """Every pipeline reports READING, WRITING and CHECKING; only drafting reports CLAIMS."""

    READING = "reading"
    CLAIMS = "claims"
    WRITING = "writing"
    CHECKING = "checking"


class Progress(Schema):
    stage: Stage
    completed_count: int = 0
    total_count: int = 1


@dataclass(frozen=True)
class SourceAttachment:
    id: UUID
    filename: str
    text: str
    # Set only for a drawing; a photographed page of text has none.
    drawing: InputImage | None = None


@dataclass(frozen=True)
class SourceDraft:
    """A drafting run's document, as last edited."""

    document_id: UUID
    draft: Draft


@dataclass(frozen=True)
class Sources:
    attachments: Sequence[SourceAttachment] = ()
    prior_draft: SourceDraft | None = None


async def ignore_progress(_progress: Progress) -> None:
    pass


@dataclass(frozen=True)
class ToolContext:
    model: LanguageModel
    output_language: Language
    sources: Sources = Sources()
    report_progress: Callable[[Progress], Awaitable[None]] = ignore_progress
