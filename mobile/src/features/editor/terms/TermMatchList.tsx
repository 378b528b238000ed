import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import { createStyles, spacing } from "@/core/theme";
import {
  Button,
  Column,
  MarkedText,
  SectionTitle,
  SelectionMark,
  Text,
  Touchable,
} from "@/shared/components";
import { joinDetails, joinLines } from "@/shared/text";

import { getBlockLabel } from "../blocks";
import type { RedlinePart } from "../changes/redline";
import { RedlineParts } from "../changes/RedlineText";
import type { TermMatch } from "./useTermReplacement";

const PAGE_SIZE = 25;

interface TermMatchListProps {
  document: DraftDocument;
  matches: TermMatch[];
  showsReplacement: boolean;
  isSelected: (match: TermMatch) => boolean;
  onToggle: (match: TermMatch) => void;
}

function buildMatchParts({ prefix, text, suffix, replacement }: TermMatch): RedlinePart[] {
  return [
    { kind: "unchanged", text: joinLines(prefix) },
    { kind: "removed", text },
    { kind: "added", text: replacement },
    { kind: "unchanged", text: joinLines(suffix) },
  ];
}

export function TermMatchList({
  document,
  matches,
  showsReplacement,
  isSelected,
  onToggle,
}: TermMatchListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { language } = document.body;
  return (
    <>
      <SectionTitle title={t("editor.replace.matches", { count: matches.length })} />
      {matches.length === 0 && <Text color="textMuted">{t("editor.replace.noMatches")}</Text>}
      {matches.slice(0, visibleCount).map((match) => (
        <Touchable
          key={match.id}
          role="checkbox"
          aria-checked={isSelected(match)}
          onPress={() => onToggle(match)}
          style={styles.row}
        >
          <Column fill gap="xs">
            <Text variant="footnote" color="textMuted">
              {joinDetails(
                getBlockLabel(document, match.blockId),
                match.isInsideOtherTerm && t("editor.replace.insideOtherTerm"),
              )}
            </Text>
            {showsReplacement && isSelected(match) ? (
              <RedlineParts parts={buildMatchParts(match)} variant="excerpt" language={language} />
            ) : (
              <MarkedText
                variant="excerpt"
                language={language}
                text={joinLines(match.prefix + match.text + match.suffix)}
                marks={[
                  {
                    start: match.prefix.length,
                    end: match.prefix.length + match.text.length,
                    isBold: true,
                  },
                ]}
              />
            )}
          </Column>
          <SelectionMark shape="checkbox" isSelected={isSelected(match)} />
        </Touchable>
      ))}
      {matches.length > visibleCount && (
        <Button
          variant="plain"
          label={t("common.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
