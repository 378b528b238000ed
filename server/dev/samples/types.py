from collections.abc import Callable
from typing import Any

# The JSON object in a request's first user message.
PromptData = dict[str, Any]
# Maps a prompt's schema name to the function that builds its reply.
ReplyBuilders = dict[str, Callable[[PromptData], object]]
