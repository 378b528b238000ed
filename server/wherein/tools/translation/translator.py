"""Requests the translation of one chunk, and aligns the reply with its segments by ID."""

import logging
import re
from collections.abc import Mapping, Sequence
from itertools import pairwise

from pydantic import Field

from wherein.core.schema import InputSchema
from wherein.patent.languages import Language
from wherein.patent.layout import SECTION_HEADINGS
from wherein.patent.text.folding import fold_width
from wherein.patent.translation import Direction, Segment, SegmentKind, format_segment_label
from wherein.patent.translation_checks import SegmentFinding
from wherein.tools.context import ToolContext
from wherein.tools.failures import ToolError
from wherein.tools.generation import Prompt, generate_reply
from wherein.tools.reply_fields import remove_claim_label, remove_emphasis
from wherein.tools.translation.glossary import Glossary, build_prompt_variables

logger = logging.getLogger(__name__)

PRECEDING_TEXT_LENGTH = 400
PROBLEM_FIELDS = {"code", "source_excerpt", "excerpt", "expected_term"}

TextsById = dict[str, str]
FindingsById = Mapping[str, Sequence[SegmentFinding]]


class SegmentReply(InputSchema):
    id: int
    text: str


class ChunkReply(InputSchema):
    segments: list[SegmentReply] = Field(min_length=1)


CHUNK_PROMPT = Prompt("translation", "chunk", ChunkReply)
REPAIR_PROMPT = Prompt("translation", "repair", ChunkReply)


def describe_segment(segment: Segment) -> dict[str, object]:
    return {"kind": segment.kind, "number": segment.number, "text": segment.source_text}


def normalize_text(text: str, segment: Segment, language: Language) -> str:
    """Remove Markdown that the source lacks, and the label, which the export adds."""
    text = (text if "**" in segment.source_text else remove_emphasis(text)).strip()
    for label in filter(None, (format_segment_label(segment, language), segment.source_label)):
        # "1." is no label in "1.5 parts of resin".
        if match := re.match(rf"{re.escape(fold_width(label))}(?!(?<=\.)\d)\s*", fold_width(text)):
            return text[match.end() :]
    is_numbered_claim = segment.kind is SegmentKind.CLAIM and segment.number is not None
    return remove_claim_label(text) if is_numbered_claim else text


class Translator:
    """Holds what all the requests of one run share."""

    def __init__(
        self,
        context: ToolContext,
        segments: Sequence[Segment],
        glossary: Glossary,
        direction: Direction,
    ) -> None:
        self.context = context
        self.glossary = glossary
        self.direction = direction
        self.preceding_texts = {
            segment.id: previous.source_text[-PRECEDING_TEXT_LENGTH:]
            for previous, segment in pairwise(segments)
        }

    async def translate_chunk(self, chunk: Sequence[Segment]) -> TextsById:
        return await self.request_texts(CHUNK_PROMPT, chunk, list(map(describe_segment, chunk)))

    async def repair_chunk(self, chunk: Sequence[Segment], findings: FindingsById) -> TextsById:
        """A failed repair returns nothing, so the first translation stays, with its findings."""
        items = [
            describe_segment(segment)
            | {
                "previousTranslation": segment.text,
                "problems": [
                    item.model_dump(include=PROBLEM_FIELDS) for item in findings[segment.id]
                ],
            }
            for segment in chunk
        ]
        try:
            return await self.request_texts(REPAIR_PROMPT, chunk, items)
        except ToolError as error:
            logger.warning("Repair of %d segments failed with %s", len(chunk), error.code)
            return {}

    async def request_texts(
        self, prompt: Prompt[ChunkReply], chunk: Sequence[Segment], items: list[dict[str, object]]
    ) -> TextsById:
        """A segment that the reply omits is omitted from the result."""
        language = self.direction.target
        data = {
            "sourceLanguage": self.direction.source,
            "subject": self.glossary.subject,
            "glossary": {entry.source_term: entry.target_term for entry in self.glossary.entries},
            "precedingText": self.preceding_texts.get(chunk[0].id, ""),
            "segments": [{"id": reply_id} | item for reply_id, item in enumerate(items, start=1)],
        }
        variables = build_prompt_variables(self.direction)
        variables["headings"] = SECTION_HEADINGS[language].values()
        reply = await generate_reply(self.context, prompt, data, variables=variables)
        texts = {}
        for reply_id, segment in enumerate(chunk, start=1):
            # A model may return one segment in several items, or repeat an item.
            parts = dict.fromkeys(item.text for item in reply.segments if item.id == reply_id)
            if text := normalize_text("\n".join(parts), segment, language):
                texts[segment.id] = text
        return texts
