import type { ReactNode } from "react";

import type { Language } from "@/core/i18n";

import { Column } from "./Layout";
import { Text } from "./Text";

interface LabeledBlockProps {
  label: string;
  text?: string;
  language?: Language;
  /** Follows or replaces `text`. */
  children?: ReactNode;
}

/** A small label above one part of a result. */
export function LabeledBlock({ label, text, language, children }: LabeledBlockProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {!!text && (
        <Text color="textSecondary" language={language}>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}
