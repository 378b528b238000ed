import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, radius } from "@/core/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, size, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
});
