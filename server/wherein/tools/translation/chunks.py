"""Groups segments into chunks of equal size, one request each."""

import math
from collections.abc import Sequence
from itertools import accumulate

from wherein.patent.languages import Language
from wherein.patent.translation import Segment
from wherein.patent.translation_checks.coverage import measure_content

# The number of requests that one run has open at once.
MAX_CHUNK_COUNT = 32
# In English letters. Smaller chunks would repeat the prompt for little gain in time.
MIN_CHUNK_SIZE = 600
# The JSON around each segment in a reply.
SEGMENT_OVERHEAD = 30


def split_into_chunks(segments: Sequence[Segment], language: Language) -> list[list[Segment]]:
    sizes = [SEGMENT_OVERHEAD + measure_content(item.source_text, language) for item in segments]
    chunk_size = max(MIN_CHUNK_SIZE, sum(sizes) / MAX_CHUNK_COUNT)
    chunks: dict[int, list[Segment]] = {}
    for segment, size, end in zip(segments, sizes, accumulate(sizes), strict=True):
        midpoint = end - size / 2
        chunks.setdefault(math.floor(midpoint / chunk_size), []).append(segment)
    return list(chunks.values())
