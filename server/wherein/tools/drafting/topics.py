"""Step 1, second half: groups the disclosure's features into topics and verifies their quotes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from itertools import count

from wherein.patent.draft import Feature
from wherein.patent.text.quotes import QuoteIndex
from wherein.tools.context import ToolContext
from wherein.tools.drafting.features import verify_feature
from wherein.tools.drafting.lengths import MAX_TOPIC_COUNT, compute_topic_limit, estimate_word_count
from wherein.tools.drafting.normalization import normalize_phrase
from wherein.tools.drafting.replies import TOPICS_PROMPT, TopicReply, TopicsReply
from wherein.tools.drafting.usable_reply import generate_usable_reply
from wherein.tools.source_material import list_drawings

# More than this suggests that the model translated or paraphrased its quotes, which a retry fixes.
MAX_UNVERIFIED_QUOTE_SHARE = 0.25


@dataclass(frozen=True)
class Topic:
    name: str
    features: list[Feature]


def find_quote_problems(reply: TopicsReply, disclosure_index: QuoteIndex) -> list[str]:
    quotes = [item.quote for topic in reply.topics for item in topic.features if item.quote]
    unverified_quotes = [quote for quote in quotes if not disclosure_index.find_quote(quote)]
    if len(unverified_quotes) <= MAX_UNVERIFIED_QUOTE_SHARE * len(quotes):
        return []
    return [
        f'"{quote}" is not in the disclosure. Copy the passage exactly, or use null.'
        for quote in unverified_quotes
    ]


def build_topics(replies: Sequence[TopicReply], disclosure_index: QuoteIndex) -> list[Topic]:
    """Each topic costs a request, so those past MAX_TOPIC_COUNT merge into the last."""
    numbers = count(1)
    topics: list[Topic] = []
    for reply in replies:
        name = normalize_phrase(reply.name)
        features = [
            verify_feature(item, f"f{next(numbers)}", disclosure_index) for item in reply.features
        ]
        if len(topics) < MAX_TOPIC_COUNT:
            topics.append(Topic(name, features))
        else:
            topics[-1] = Topic(f"{topics[-1].name}; {name}", topics[-1].features + features)
    return topics


async def write_topics(
    context: ToolContext, data: Mapping[str, object], disclosure: str, disclosure_index: QuoteIndex
) -> list[Topic]:
    images = list_drawings(context)
    topic_limit = compute_topic_limit(estimate_word_count(disclosure))
    reply = await generate_usable_reply(
        context,
        TOPICS_PROMPT,
        data,
        variables={"topic_limit": topic_limit, "figure_count": len(images)},
        images=images,
        find_minor_problems=partial(find_quote_problems, disclosure_index=disclosure_index),
    )
    return build_topics(reply.topics, disclosure_index)
