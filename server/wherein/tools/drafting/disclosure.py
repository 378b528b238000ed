from wherein.tools.context import Sources
from wherein.tools.drafting.schemas import DraftingInput


def build_disclosure(tool_input: DraftingInput, sources: Sources) -> str:
    """Join all the text that the user supplied. Anything outside it is an AI addition."""
    attachment_texts = [attachment.text for attachment in sources.attachments]
    texts = [tool_input.description, tool_input.field_of_art, *attachment_texts]
    return "\n\n".join(text for text in texts if text)
