import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/core/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Pick<
  TouchableProps,
  "disabled" | "role" | "aria-label" | "aria-expanded" | "style"
> {
  label: string;
  onPress: () => void;
  trailingIcon?: LucideIcon;
  isMuted?: boolean;
}

/** An action that reads as text. It is as tall as a touch target but lays out as one line. */
export function TextButton({
  label,
  onPress,
  trailingIcon,
  isMuted = false,
  style,
  ...props
}: TextButtonProps): ReactNode {
  const color = isMuted || props.disabled ? "textMuted" : "text";
  return (
    <Touchable
      onPress={() => onPress()}
      feedback="opacity"
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Text color={color} isBold={!isMuted} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { fontSize: 14, flexShrink: 1 },
  disabled: { opacity: 0.6 },
});
