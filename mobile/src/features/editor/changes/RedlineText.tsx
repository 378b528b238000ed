import { Fragment, memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText } from "react-native";

import type { Language } from "@/core/i18n";
import { createStyles } from "@/core/theme";
import { Text } from "@/shared/components";
import { hasWordSpaces } from "@/shared/text";

import { buildRedline, type RedlinePart } from "./redline";

interface RedlineTextProps {
  oldText: string;
  newText: string;
  language: Language;
}

export const RedlineText = memo(function RedlineText({
  oldText,
  newText,
  language,
}: RedlineTextProps): ReactNode {
  return <RedlineParts parts={buildRedline(oldText, newText, language)} language={language} />;
});

interface RedlinePartsProps {
  parts: RedlinePart[];
  language: Language;
  variant?: "document" | "excerpt";
}

export function RedlineParts({
  parts,
  language,
  variant = "document",
}: RedlinePartsProps): ReactNode {
  const { t } = useTranslation();
  // A screen reader announces neither a strikethrough nor an underline.
  const label = parts
    .map(({ kind, text }) => (kind === "unchanged" ? text : t(`editor.redline.${kind}`, { text })))
    .join(" ");
  return (
    <Text variant={variant} language={language} role="group" aria-label={label}>
      {parts.map(({ kind, text }, index) => (
        <Fragment key={index}>
          {kind === "added" &&
            parts[index - 1]?.kind === "removed" &&
            hasWordSpaces(language) &&
            " "}
          {kind === "unchanged" ? text : <ChangedText kind={kind} text={text} />}
        </Fragment>
      ))}
    </Text>
  );
}

/** The space before or after a changed phrase stays unmarked. */
function ChangedText({ kind, text }: { kind: "removed" | "added"; text: string }): ReactNode {
  const styles = useStyles();
  const phrase = text.trim() || text;
  const start = text.indexOf(phrase);
  return (
    <>
      {text.slice(0, start)}
      <NativeText style={styles[kind]}>{phrase}</NativeText>
      {text.slice(start + phrase.length)}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  removed: { color: colors.accent, textDecorationLine: "line-through" },
  added: {
    color: colors.success,
    backgroundColor: colors.successSoft,
    textDecorationLine: "underline",
  },
}));
