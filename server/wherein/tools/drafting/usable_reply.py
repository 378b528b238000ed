from collections.abc import Callable, Mapping, Sequence

from wherein.integrations.language_model import InputImage
from wherein.tools.context import ToolContext
from wherein.tools.failures import ToolError
from wherein.tools.generation import Prompt, ReplyT, generate_reply


async def generate_usable_reply(
    context: ToolContext,
    prompt: Prompt[ReplyT],
    data: Mapping[str, object],
    *,
    variables: Mapping[str, object] | None = None,
    images: Sequence[InputImage] = (),
    find_fatal_problems: Callable[[ReplyT], list[str]] | None = None,
    find_minor_problems: Callable[[ReplyT], list[str]],
) -> ReplyT:
    """Retry once for any problem, and return the last reply that has no fatal one."""
    usable_replies: list[ReplyT] = []

    def find_problems(reply: ReplyT) -> list[str]:
        if find_fatal_problems and (fatal_problems := find_fatal_problems(reply)):
            return fatal_problems
        usable_replies.append(reply)
        return find_minor_problems(reply)

    try:
        return await generate_reply(
            context, prompt, data, variables=variables, images=images, find_problems=find_problems
        )
    except ToolError:
        if not usable_replies:
            raise
        return usable_replies[-1]
