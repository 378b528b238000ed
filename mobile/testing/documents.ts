import type { DraftDocument, Finding } from "@/core/api/documents";

const CLAIMS = [
  "An arm comprising a boom and a sleeve.",
  "The arm of claim 1, further comprising a spring.",
  "The arm of claim 2, wherein the spring is coiled.",
];
const PARAGRAPHS = ["An arm 100 has a boom 104.", "A spring 130 urges a sleeve 120."];

/** Claims have the IDs claim-N, and paragraphs paragraph-N. A claim cites at most one parent. */
export function buildDraftDocument({
  claims = CLAIMS,
  paragraphs = PARAGRAPHS,
} = {}): DraftDocument {
  const claimNodes = claims.map((text, index) => ({
    id: `claim-${index + 1}`,
    parentNumbers: /claim (\d+)/.exec(text)?.slice(1).map(Number) ?? [],
  }));
  const paragraphBlocks = paragraphs.map((text, index) => ({ id: `paragraph-${index + 1}`, text }));
  return {
    id: "document-1",
    runId: "run-1",
    kind: "draft",
    version: 0,
    editedAt: null,
    remainingRewriteCount: 20,
    dismissedFindings: [],
    body: {
      kind: "draft",
      language: "en",
      title: { id: "title", text: "Folding arm" },
      abstract: { id: "abstract", text: "An arm folds and locks." },
      claims: claims.map((text, index) => ({ id: `claim-${index + 1}`, text, featureIds: [] })),
      sections: [{ kind: "detailed_description", paragraphs: paragraphBlocks }],
      terms: [{ name: "sleeve", numeral: "120" }],
      features: [],
      figures: [],
      questions: [],
    },
    analysis: {
      wordCount: [...claims, ...paragraphs].join(" ").split(" ").length,
      findings: [],
      skippedChecks: [],
      claims: claimNodes.map((node, index) => ({
        ...node,
        number: index + 1,
        introducedTerms: ["the boom", "the sleeve"],
        quotes: [],
        paragraphIds: [],
      })),
      sections: [{ kind: "detailed_description", heading: "DETAILED DESCRIPTION" }],
      paragraphs: paragraphBlocks.map(({ id }, index) => ({
        id,
        number: index + 1,
        label: `[${String(index + 1).padStart(4, "0")}]`,
        numeralRanges: [],
        claimNumbers: [],
      })),
    },
    claimActions: claimNodes.map((node, index) => ({
      ...node,
      moveNumbers: [],
      dependentNumbers: [],
      dependentTemplate: { prefix: `The arm of claim ${index + 1}, wherein `, suffix: "." },
    })),
  };
}

/** By default, a finding in claim 3 of `buildDraftDocument()`. */
export function buildFinding(overrides: Partial<Finding> = {}): Finding {
  return {
    id: "finding-1",
    code: "added_feature",
    severity: "warning",
    blockId: "claim-3",
    claimNumber: 3,
    span: { start: 42, end: 48 },
    excerpt: "coiled",
    params: { feature: "coiled" },
    ...overrides,
  };
}
