import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, MIN_TOUCH_SIZE, spacing } from "@/core/theme";
import { Icon, Text } from "@/shared/components";

interface StatusRowProps {
  icon: LucideIcon;
  message: string;
  isAlert?: boolean;
  children?: ReactNode;
}

export function StatusRow({ icon, message, isAlert, children }: StatusRowProps): ReactNode {
  const styles = useStyles();
  const color = isAlert ? "accent" : "textSecondary";
  return (
    <View style={[styles.row, isAlert && styles.alert]}>
      <Icon icon={icon} size={17} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  alert: { backgroundColor: colors.accentSoft },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
