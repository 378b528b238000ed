import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { createStyles } from "@/core/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        size={18}
        label={t("common.decrease", { label })}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="numeric" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        size={18}
        label={t("common.increase", { label })}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 36 },
}));
