import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import { spacing } from "@/core/theme";
import { Column, Quote, Text, ValueRow } from "@/shared/components";

import { findBlock } from "../blocks";
import { DisclosureRow, ExcerptRow } from "./rows";

const MAX_LABEL_COUNT = 2;

interface ClaimSourcesProps {
  document: DraftDocument;
  claimId: string;
  onShowBlock: (blockId: string) => void;
}

/** The user's words behind a claim, and the paragraphs that mention its terms. */
export function ClaimSources({ document, claimId, onShowBlock }: ClaimSourcesProps): ReactNode {
  const { t } = useTranslation();
  const claim = document.analysis.claims.find(({ id }) => id === claimId);
  if (!claim) return null;
  const { language } = document.body;
  const paragraphs = document.analysis.paragraphs.filter(({ id }) =>
    claim.paragraphIds.includes(id),
  );
  const labels = paragraphs.slice(0, MAX_LABEL_COUNT).map(({ label }) => label.normalize("NFKC"));
  if (paragraphs.length > MAX_LABEL_COUNT) labels.push(`+${paragraphs.length - MAX_LABEL_COUNT}`);

  return (
    <>
      <Column gap="sm" style={{ paddingBottom: spacing.xs }}>
        <Text variant="label" color="textMuted">
          {t("editor.sources.title")}
        </Text>
        {claim.quotes.map((quote) => (
          <Quote
            key={quote}
            text={t("editor.sources.quote", { quote })}
            language={language}
            numberOfLines={4}
          />
        ))}
        {claim.quotes.length === 0 && <Text color="textSecondary">{t("editor.sources.none")}</Text>}
      </Column>
      {paragraphs.length === 0 ? (
        <ValueRow label={t("editor.sources.mentions")} value={t("editor.sources.noMentions")} />
      ) : (
        <DisclosureRow label={t("editor.sources.mentions")} detail={labels.join(" ")}>
          {paragraphs.map(({ id, label }) => (
            <ExcerptRow
              key={id}
              title={label}
              excerpt={findBlock(document, id)?.text}
              language={language}
              onPress={() => onShowBlock(id)}
            />
          ))}
        </DisclosureRow>
      )}
    </>
  );
}
