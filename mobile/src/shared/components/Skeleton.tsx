import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createStyles, radius, spacing } from "@/core/theme";

const LINE_WIDTHS: Record<"rows" | "paragraphs", DimensionValue[]> = {
  rows: ["58%", "36%"],
  paragraphs: ["100%", "94%", "97%", "62%"],
};

interface SkeletonProps {
  shape?: keyof typeof LINE_WIDTHS;
  count?: number;
}

/** A loading placeholder in the shape of list rows or of paragraphs. */
export function Skeleton({ shape = "rows", count = 4 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={pulseStyle}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.item, shape === "rows" && styles.row]}>
          {LINE_WIDTHS[shape].map((width) => (
            <View key={String(width)} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  item: { paddingVertical: spacing.lg, gap: 10 },
  row: { borderBottomWidth: 1, borderColor: colors.border },
  line: { height: 12, borderRadius: radius.tag, backgroundColor: colors.surfacePressed },
}));
