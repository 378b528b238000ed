import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/core/theme";

import { Text } from "./Text";

export const NUMBER_BADGE_SIZE = 28;

/** A number in a square, as in the claim tree and the filing timeline. */
export function NumberBadge({
  number,
  isFilled,
}: {
  number: number;
  isFilled?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isFilled && styles.filled]}>
      <Text
        variant="numericSmall"
        color={isFilled ? "background" : "text"}
        maxFontSizeMultiplier={1.4}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: NUMBER_BADGE_SIZE,
    height: NUMBER_BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.text },
}));
