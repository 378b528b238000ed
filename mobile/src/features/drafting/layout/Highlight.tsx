import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { createStyles, spacing } from "@/core/theme";

import type { DraftNavigation } from "../useDraftNavigation";

const HOLD_DURATION_MS = 2_500;
const FADE_DURATION_MS = 500;

interface HighlightProps {
  navigation: DraftNavigation;
  /** Called for each new target, with a view that has the bounds of the highlighted row. */
  onShow?: (view: View) => void;
}

/** Tints its parent, fades out, and then clears the navigation's target. */
export function Highlight({
  navigation: { target, clearTarget },
  onShow,
}: HighlightProps): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const reportView = useEffectEvent(() => viewRef.current && onShow?.(viewRef.current));

  useLayoutEffect(() => {
    reportView();
    opacity.set(1);
    const fadeOut = withTiming(0, { duration: FADE_DURATION_MS });
    // With reduced motion, the delay would be skipped and the highlight never seen.
    opacity.set(withDelay(HOLD_DURATION_MS, fadeOut, ReduceMotion.Never));
    const timer = setTimeout(clearTarget, HOLD_DURATION_MS + FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, clearTarget, opacity]);

  return (
    <View
      ref={viewRef}
      testID="highlight"
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.bounds]}
    >
      <Animated.View style={[styles.tint, fadeStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bounds: { marginHorizontal: -spacing.page, pointerEvents: "none" },
  tint: {
    flex: 1,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceMuted,
  },
}));
