"""Step 3: writes the description, the abstract and the questions from the outline and claims."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import partial

from wherein.integrations.language_model import InputImage
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.draft import Feature, SectionKind
from wherein.patent.languages import Language
from wherein.tools.context import ToolContext
from wherein.tools.drafting.excerpts import select_excerpts
from wherein.tools.drafting.lengths import format_length
from wherein.tools.drafting.normalization import normalize_paragraphs
from wherein.tools.drafting.outline import Outline
from wherein.tools.drafting.paragraph_problems import (
    find_abstract_problems,
    find_citation_problems,
    find_fatal_problems,
    find_support_problems,
)
from wherein.tools.drafting.parts import Part, PartRole
from wherein.tools.drafting.replies import (
    ABSTRACT_PROMPT,
    DESCRIPTION_PROMPT,
    QUESTIONS_PROMPT,
    SECTION_PROMPT,
    ParagraphsReply,
)
from wherein.tools.drafting.usable_reply import generate_usable_reply
from wherein.tools.generation import Prompt, generate_reply
from wherein.tools.verification import find_wrong_language

MAX_QUESTION_COUNT = 5
# A Japanese abstract has one line for the problem and one for the solution.
ABSTRACT_SEPARATORS = {Language.EN: " ", Language.KO: " ", Language.JA: "\n"}


@dataclass(frozen=True)
class DraftWriter:
    context: ToolContext
    outline: Outline
    claims: list[ParsedClaim]
    features: list[Feature]

    @property
    def language(self) -> Language:
        return self.context.output_language

    def build_prompt_data(self, excerpt_features: Sequence[Feature]) -> dict[str, object]:
        return self.outline.build_prompt_data() | {
            "disclosure": select_excerpts(self.outline.disclosure, excerpt_features),
            "features": self.features,
            "figures": dict(enumerate(self.outline.figure_notes, start=1)),
            "claims": {claim.number: claim.text for claim in self.claims},
        }

    async def write_part(self, part: Part) -> list[str]:
        data = self.build_prompt_data(part.topic.features if part.topic else self.features) | {
            "topics": [topic.name for topic in self.outline.topics],
            "part": part.role or part.section,
            "topic": part.topic,
            "claimsToSupport": part.claim_numbers,
            "length": format_length(part.word_count, self.language),
        }
        needs_images = part.role is PartRole.OVERVIEW or part.section is SectionKind.DRAWINGS
        return await self.generate_paragraphs(
            DESCRIPTION_PROMPT if part.role else SECTION_PROMPT,
            data,
            variables={"part": data["part"], "figure_count": len(self.outline.images)},
            images=self.outline.images if needs_images else (),
            find_content_problems=partial(
                find_support_problems,
                claims=self.claims,
                claim_numbers=part.claim_numbers,
                language=self.language,
            ),
        )

    async def write_abstract(self) -> list[str]:
        """Return the abstract as a single paragraph."""
        paragraphs = await self.generate_paragraphs(
            ABSTRACT_PROMPT,
            self.build_prompt_data(excerpt_features=[]),
            find_content_problems=partial(find_abstract_problems, language=self.language),
        )
        return [ABSTRACT_SEPARATORS.get(self.language, "").join(paragraphs)]

    async def write_questions(self) -> list[str]:
        reply = await generate_reply(
            self.context,
            QUESTIONS_PROMPT,
            self.build_prompt_data(self.features),
            variables={"question_limit": MAX_QUESTION_COUNT},
            find_problems=partial(find_wrong_language, language=self.language),
        )
        return reply.questions[:MAX_QUESTION_COUNT]

    async def generate_paragraphs(
        self,
        prompt: Prompt[ParagraphsReply],
        data: Mapping[str, object],
        *,
        find_content_problems: Callable[[list[str]], list[str]],
        variables: Mapping[str, object] | None = None,
        images: Sequence[InputImage] = (),
    ) -> list[str]:
        def normalize_reply(reply: ParagraphsReply) -> list[str]:
            return normalize_paragraphs(reply.paragraphs, self.language)

        def find_minor_problems(reply: ParagraphsReply) -> list[str]:
            paragraphs = normalize_reply(reply)
            citation_problems = find_citation_problems(paragraphs, self.outline)
            return citation_problems + find_content_problems(paragraphs)

        usable_reply = await generate_usable_reply(
            self.context,
            prompt,
            data,
            variables=variables,
            images=images,
            find_fatal_problems=lambda reply: find_fatal_problems(
                normalize_reply(reply), self.language
            ),
            find_minor_problems=find_minor_problems,
        )
        return normalize_reply(usable_reply)
