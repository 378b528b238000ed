import type { ReactNode } from "react";

import type { DraftDocument } from "@/core/api/documents";
import { FindingCard } from "@/features/findings";
import { Card, Column, Text } from "@/shared/components";

import { findBlock } from "../blocks";
import { RedlineText } from "../changes/RedlineText";
import type { Suggestion } from "./useRewriteSuggestions";

export function SuggestionView({
  document,
  suggestion,
}: {
  document: DraftDocument;
  suggestion: Suggestion;
}): ReactNode {
  const { language } = document.body;
  return (
    <Column gap="sm">
      <Card variant="emphasized">
        <RedlineText oldText={suggestion.baseText} newText={suggestion.text} language={language} />
      </Card>
      <Text variant="caption" color="textSecondary" language={language}>
        {suggestion.explanation}
      </Text>
      {suggestion.findings.map((finding) => {
        const otherBlock =
          finding.blockId === suggestion.blockId ? undefined : findBlock(document, finding.blockId);
        return (
          <FindingCard
            key={finding.id}
            finding={finding}
            language={language}
            blockText={(otherBlock ?? suggestion).text}
            location={otherBlock?.label ?? ""}
          />
        );
      })}
    </Column>
  );
}
