"""Segments the source, fixes the glossary, translates in chunks, verifies, and retries once."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence

from wherein.patent.findings import FindingSeverity
from wherein.patent.text.scripts import LETTER_RUN
from wherein.patent.translation import Direction, Segment, Translation
from wherein.patent.translation_checks import SegmentFinding, SegmentFindingCode, check_translation
from wherein.tools.concurrency import run_stage
from wherein.tools.context import Progress, Stage, ToolContext
from wherein.tools.failures import FailureCode, ToolError
from wherein.tools.translation.chunks import split_into_chunks
from wherein.tools.translation.glossary import build_glossary
from wherein.tools.translation.schemas import TranslationInput, TranslationOutput
from wherein.tools.translation.segmentation import segment_texts
from wherein.tools.translation.source import list_source_texts, resolve_source_language
from wherein.tools.translation.translator import FindingsById, TextsById, Translator

UNTRANSLATED_CODES = {SegmentFindingCode.MISSING_TRANSLATION, SegmentFindingCode.WRONG_LANGUAGE}


def has_words(segment: Segment) -> bool:
    return bool(LETTER_RUN.search(segment.source_text))


def is_untranslated(findings: Sequence[SegmentFinding]) -> bool:
    return any(finding.code in UNTRANSLATED_CODES for finding in findings)


def rate_faults(findings: Sequence[SegmentFinding]) -> tuple[bool, int, int]:
    """A lower rating is a better translation."""
    error_count = sum(finding.severity is FindingSeverity.ERROR for finding in findings)
    return is_untranslated(findings), error_count, len(findings)


def apply_texts(translation: Translation, results: Sequence[TextsById]) -> Translation:
    texts = {segment_id: text for result in results for segment_id, text in result.items()}
    segments = [
        segment.model_copy(update={"text": texts.get(segment.id, segment.text)})
        for segment in translation.segments
    ]
    return translation.model_copy(update={"segments": segments})


async def collect_findings(translation: Translation) -> FindingsById:
    findings = defaultdict(list)
    for finding in await asyncio.to_thread(check_translation, translation):
        findings[finding.block_id].append(finding)
    return findings


async def translate_segments(translator: Translator, translation: Translation) -> Translation:
    """A segment without words, such as a row of numbers, is copied."""
    copies = {item.id: item.source_text for item in translation.segments if not has_words(item)}
    segments = [segment for segment in translation.segments if has_words(segment)]
    chunks = split_into_chunks(segments, translation.source_language)
    steps = [translator.translate_chunk(chunk) for chunk in chunks]
    results = await run_stage(translator.context, Stage.WRITING, steps)
    return apply_texts(translation, [copies, *results])


async def repair_segments(translator: Translator, translation: Translation) -> Translation:
    """Translate each faulty segment once more, and keep the better of its two translations."""
    await translator.context.report_progress(Progress(stage=Stage.CHECKING))
    findings = await collect_findings(translation)
    faulty_segments = [segment for segment in translation.segments if findings[segment.id]]
    if not faulty_segments:
        return translation
    chunks = split_into_chunks(faulty_segments, translation.source_language)
    steps = [translator.repair_chunk(chunk, findings) for chunk in chunks]
    results = await run_stage(translator.context, Stage.CHECKING, steps)

    retried = apply_texts(translation.model_copy(update={"segments": faulty_segments}), results)
    new_findings = await collect_findings(retried)
    improved_texts = {
        segment.id: segment.text
        for segment in retried.segments
        if rate_faults(new_findings[segment.id]) < rate_faults(findings[segment.id])
    }
    untranslated_count = sum(
        is_untranslated(findings[segment.id]) and segment.id not in improved_texts
        for segment in faulty_segments
    )
    require_mostly_translated(untranslated_count, sum(map(has_words, translation.segments)))
    return apply_texts(translation, [improved_texts])


def require_mostly_translated(untranslated_count: int, segment_count: int) -> None:
    """Fail the run, which refunds it, instead of charging for mostly untranslated text."""
    if 2 * untranslated_count > segment_count:
        message = f"{untranslated_count} of {segment_count} segments are untranslated after a retry"
        raise ToolError(FailureCode.INVALID_OUTPUT, message)


async def run_translation(tool_input: TranslationInput, context: ToolContext) -> TranslationOutput:
    texts = list_source_texts(tool_input, context.sources)
    source_language = resolve_source_language(
        texts, tool_input.source_language, context.output_language
    )
    direction = Direction(source_language, context.output_language)
    segments = await asyncio.to_thread(segment_texts, texts, direction.source)
    glossary = await build_glossary(context, segments, direction)
    translator = Translator(context, segments, glossary, direction)
    translation = Translation(
        source_language=direction.source,
        language=direction.target,
        segments=segments,
        glossary=glossary.entries,
    )
    translation = await translate_segments(translator, translation)
    return TranslationOutput(translation=await repair_segments(translator, translation))
