import asyncio
from collections.abc import Coroutine, Sequence
from typing import TypeVar

from wherein.tools.context import Progress, Stage, ToolContext

ResultT = TypeVar("ResultT")


async def run_stage(
    context: ToolContext, stage: Stage, steps: Sequence[Coroutine[object, object, ResultT]]
) -> list[ResultT]:
    """Run `steps` concurrently, reporting each completion. The first failure cancels the rest."""
    tasks = [asyncio.create_task(step) for step in steps]
    try:
        await context.report_progress(Progress(stage=stage, total_count=len(tasks)))
        for completed_count, next_result in enumerate(asyncio.as_completed(tasks), start=1):
            await next_result
            await context.report_progress(
                Progress(stage=stage, completed_count=completed_count, total_count=len(tasks))
            )
        return [task.result() for task in tasks]
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
