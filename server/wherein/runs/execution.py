"""Executes a run in the background. No database connection is held while the model works."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import update

from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.documents.creation import build_document
from wherein.models.documents import Document
from wherein.models.runs import Run, RunStatus
from wherein.patent.languages import Language
from wherein.runs.settlement import IS_UNFINISHED, complete_run, fail_run
from wherein.tools.context import Progress, Sources, Stage, ToolContext
from wherein.tools.drafting.disclosure import build_disclosure
from wherein.tools.drafting.schemas import DraftingInput, DraftingOutput
from wherein.tools.failures import FailureCode, ToolError
from wherein.tools.registry import ToolInput, ToolOutput, run_tool
from wherein.tools.translation.schemas import TranslationOutput

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RunTask:
    run_id: UUID
    user_id: UUID
    deadline_at: datetime
    output_language: Language
    tool_input: ToolInput
    sources: Sources


async def save_progress(context: AppContext, run_id: UUID, progress: Progress) -> None:
    """Raise ToolError for a deleted or refunded run, which stops further model requests."""
    async with context.create_session() as session:
        updated_id = await session.scalar(
            update(Run)
            .where(Run.id == run_id, IS_UNFINISHED)
            .values(status=RunStatus.RUNNING, progress=progress.model_dump(mode="json"))
            .returning(Run.id)
        )
        await session.commit()
    if updated_id is None:
        raise ToolError(FailureCode.INTERRUPTED, "run was deleted or refunded")


def build_output_document(task: RunTask, output: ToolOutput) -> Document | None:
    if isinstance(output, DraftingOutput) and isinstance(task.tool_input, DraftingInput):
        disclosure = build_disclosure(task.tool_input, task.sources)
        return build_document(task.run_id, output.draft, disclosure)
    if isinstance(output, TranslationOutput):
        return build_document(task.run_id, output.translation, disclosure="")
    return None


async def produce_output(context: AppContext, task: RunTask) -> None:
    report_progress = partial(save_progress, context, task.run_id)
    model = context.services.language_model
    tool_context = ToolContext(model, task.output_language, task.sources, report_progress)
    async with asyncio.timeout((task.deadline_at - get_current_time()).total_seconds()):
        await report_progress(Progress(stage=Stage.READING))
        output = await run_tool(task.tool_input, tool_context)
    document = build_output_document(task, output)
    async with context.create_session() as session:
        await complete_run(session, task.user_id, task.run_id, output, document)


async def refund_run(context: AppContext, task: RunTask, code: FailureCode) -> None:
    """If this fails too, `refund_overdue_runs` refunds the run after its deadline."""
    async with context.create_session() as session:
        await fail_run(session, task.user_id, task.run_id, code)


async def execute_run(context: AppContext, task: RunTask) -> None:
    try:
        await produce_output(context, task)
    except TimeoutError:
        logger.warning("Run %s reached its deadline", task.run_id)
        await refund_run(context, task, FailureCode.TIMEOUT)
    except ToolError as error:
        logger.warning("Run %s failed with %s: %s", task.run_id, error.code, error)
        await refund_run(context, task, error.code)
    except Exception:
        logger.exception("Run %s failed unexpectedly", task.run_id)
        await refund_run(context, task, FailureCode.INTERNAL_ERROR)
