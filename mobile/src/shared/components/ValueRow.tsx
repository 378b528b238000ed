import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, spacing } from "@/core/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ValueRowProps {
  label: string;
  value?: string;
  /** A control or a figure that replaces `value`. */
  children?: ReactNode;
  /** Opens a picker for the value. */
  onPress?: () => void;
  isBold?: boolean;
}

export function ValueRow({ label, value, children, onPress, isBold }: ValueRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Text color={isBold ? "text" : "textSecondary"} isBold={isBold} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
  value: { flex: 1, minWidth: "35%" },
}));
