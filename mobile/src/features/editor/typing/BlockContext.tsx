import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { memo, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import { createStyles, spacing } from "@/core/theme";
import { Icon, Row, Text, Touchable } from "@/shared/components";
import { joinLines } from "@/shared/text";

import { formatNumberRanges } from "../blocks";
import { useLastDefined } from "../useLastDefined";

interface BlockContextProps {
  document: Document;
  blockId: string;
  /** The claim order by which the editor's text is numbered. */
  claimIds: string[];
}

function findParents(document: Document, blockId: string): Schemas["Claim"][] | undefined {
  if (document.kind !== "draft") return undefined;
  const numbers = document.claimActions.find(({ id }) => id === blockId)?.parentNumbers ?? [];
  const parents = document.body.claims.filter((_, index) => numbers.includes(index + 1));
  return parents.length > 0 ? parents : undefined;
}

/** What the block builds on: a claim's parents, or a segment's source. */
export const BlockContext = memo(function BlockContext({
  document,
  blockId,
  claimIds,
}: BlockContextProps): ReactNode {
  const { t } = useTranslation();
  // The card stays while the user retypes a reference, to avoid a layout shift.
  const parentClaims = useLastDefined(
    useMemo(() => findParents(document, blockId), [document, blockId]),
  );

  if (document.kind === "translation") {
    const { segments, sourceLanguage } = document.body;
    const sourceText = segments.find(({ id }) => id === blockId)?.sourceText ?? "";
    return (
      <ContextCard
        title={t("editor.sourceText")}
        text={sourceText}
        language={sourceLanguage}
        lineCount={5}
      />
    );
  }
  if (!parentClaims) return null;
  const parents = parentClaims.map(({ id, text }) => ({ number: claimIds.indexOf(id) + 1, text }));
  const numbers = formatNumberRanges(parents.map(({ number }) => number));
  const text = parents
    .map((parent) => (parents.length > 1 ? `${parent.number}. ${parent.text}` : parent.text))
    .join("\n\n");
  return (
    <ContextCard
      title={t("editor.dependsOn", { count: parents.length, numbers })}
      text={text}
      language={document.body.language}
      lineCount={3}
    />
  );
});

interface ContextCardProps {
  title: string;
  text: string;
  language: Language;
  /** The number of lines shown while collapsed. */
  lineCount: number;
}

function ContextCard({ title, text, language, lineCount }: ContextCardProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      <Row gap="sm">
        <Text variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Row>
      <Text
        variant="excerpt"
        color="textSecondary"
        language={language}
        numberOfLines={isExpanded ? undefined : lineCount}
      >
        {isExpanded ? text : joinLines(text)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    gap: 2,
    backgroundColor: colors.surfaceMuted,
  },
  title: { flex: 1 },
}));
