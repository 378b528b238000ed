import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, type Tone, toneColors, useColors } from "@/core/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  // The outer row keeps the tag as wide as its label inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} color={foreground} />}
        <Text variant="footnote" isBold color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  tag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
