import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { type ColorName, createStyles, MIN_TOUCH_SIZE, spacing, useColors } from "@/core/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "plain" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shown at the trailing edge, such as a run's cost. */
  detail?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "background",
  secondary: "text",
  plain: "text",
  destructive: "background",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  detail,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = disabled ? "textMuted" : LABEL_COLORS[variant];
  const isFilled = variant === "primary" || variant === "destructive";
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      feedback={isFilled ? "opacity" : "highlight"}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && variant !== "plain" && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? "body" : "heading"}
        isBold
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="numeric" maxFontSizeMultiplier={1.4} color={color} style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: "transparent",
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.text },
  secondary: { borderColor: colors.text },
  plain: { minHeight: MIN_TOUCH_SIZE },
  destructive: { backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
  label: { flexShrink: 1 },
  detail: { marginLeft: "auto" },
}));
