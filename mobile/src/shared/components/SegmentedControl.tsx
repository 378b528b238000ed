import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from "@/core/theme";

import type { Option } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback="opacity"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                isBold={isSelected}
                color={isSelected ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: "row",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.border, backgroundColor: colors.surface },
  label: { fontSize: 14 },
}));
