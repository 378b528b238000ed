import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";

import type { Language } from "@/core/i18n";
import { createStyles, spacing } from "@/core/theme";
import { Column, Icon, Text, Touchable } from "@/shared/components";
import { joinLines } from "@/shared/text";

interface DisclosureRowProps {
  label: string;
  detail: string;
  /** Shown while the row is expanded. */
  children: ReactNode;
}

export function DisclosureRow({ label, detail, children }: DisclosureRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="numericSmall" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && <Column style={styles.children}>{children}</Column>}
    </>
  );
}

interface ExcerptRowProps {
  title: string;
  /** The text of a block. Its first two lines are shown. */
  excerpt: string | undefined;
  language: Language;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

export function ExcerptRow({
  title,
  excerpt,
  language,
  leading,
  disabled,
  onPress,
}: ExcerptRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {leading}
      <Column fill>
        <Text isBold color={disabled ? "textMuted" : "text"}>
          {title}
        </Text>
        <Text variant="excerpt" color="textMuted" language={language} numberOfLines={2}>
          {joinLines(excerpt ?? "")}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
  children: { paddingLeft: spacing.lg },
}));
