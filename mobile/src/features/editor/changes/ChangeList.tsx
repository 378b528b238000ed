import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { spacing } from "@/core/theme";
import { EmptyState, SectionTitle, Text, VirtualizedBody } from "@/shared/components";
import { StackedSheetsFigure } from "@/shared/figures";

import { formatBlockLabel } from "../blocks";
import { RedlineText } from "./RedlineText";

interface ChangeListProps {
  comparison: Schemas["RevisionComparison"];
  language: Language;
  onRefresh: () => Promise<unknown>;
}

export function ChangeList({
  comparison: { changes, renumberings },
  language,
  onRefresh,
}: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  // The summary follows the last change that caused a renumbering.
  const lastRenumberingChange = changes
    .filter(({ kind, number, oldNumber }) => kind === "claim" && number !== oldNumber)
    .at(-1);
  return (
    <VirtualizedBody
      data={changes}
      keyExtractor={({ blockId }) => blockId}
      onRefresh={onRefresh}
      renderItem={({ item }) => (
        <>
          <ChangedBlock change={item} language={language} />
          {item === lastRenumberingChange && <RenumberingSummary renumberings={renumberings} />}
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          figure={<StackedSheetsFigure />}
          title={t("editor.changes.sameTitle")}
          message={t("editor.changes.sameMessage")}
        />
      }
    />
  );
}

function ChangedBlock({
  change,
  language,
}: {
  change: Schemas["BlockChange"];
  language: Language;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, status, number, oldNumber, oldText, text } = change;
  return (
    <>
      <SectionTitle
        title={formatBlockLabel(kind, number ?? oldNumber)}
        detail={t(`editor.changes.statuses.${status}`)}
      />
      {status === "moved" ? (
        <Text variant="document" color="textSecondary" language={language} numberOfLines={2}>
          {text}
        </Text>
      ) : (
        <RedlineText oldText={oldText} newText={text} language={language} />
      )}
    </>
  );
}

function formatRange(first: number, count: number): string {
  return count === 1 ? String(first) : `${first}–${first + count - 1}`;
}

function RenumberingSummary({
  renumberings,
}: {
  renumberings: Schemas["ClaimRenumbering"][];
}): ReactNode {
  const { t } = useTranslation();
  const sentences = renumberings.map(({ oldNumber, number, count }) =>
    t("editor.changes.renumbered", {
      count,
      oldNumbers: formatRange(oldNumber, count),
      numbers: formatRange(number, count),
    }),
  );
  if (sentences.length === 0) return null;
  return (
    <Text variant="caption" color="textMuted" style={{ marginTop: spacing.xs }}>
      {sentences.join(" ")}
    </Text>
  );
}
