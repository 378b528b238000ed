import type { ReactNode } from "react";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import { createStyles, spacing } from "@/core/theme";

/** One segment for each element. It is decorative: the list below names every level. */
export function LevelBar({ levels }: { levels: Schemas["Level"][] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {levels.map((level, index) => (
        <View key={index} style={[styles.segment, styles[level]]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: "row", gap: 2, marginBottom: spacing.xs },
  segment: { flex: 1, height: 8 },
  high: { backgroundColor: colors.accent },
  medium: { backgroundColor: colors.warning },
  low: { backgroundColor: colors.border },
}));
