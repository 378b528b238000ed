import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import { FindingCard } from "@/features/findings";
import { Button, Card, Column, InlineError, Row, Text } from "@/shared/components";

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

interface SuggestionButtonsProps {
  acceptLabel: string;
  isPending: boolean;
  error: unknown;
  onAccept: () => void;
  onDiscard: () => void;
}

export function SuggestionButtons({
  acceptLabel,
  isPending,
  error,
  onAccept,
  onDiscard,
}: SuggestionButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <InlineError error={error} />
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          label={t("editor.rewrite.discard")}
          disabled={isPending}
          onPress={onDiscard}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={acceptLabel}
          isLoading={isPending}
          onPress={onAccept}
          style={{ flexGrow: 12 }}
        />
      </Row>
    </>
  );
}
