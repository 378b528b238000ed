import type { ReactNode } from "react";
import { Text } from "react-native";

import { type ColorName, fonts, useColors } from "@/core/theme";

export function Wordmark({
  size = 32,
  color = "text",
}: {
  size?: number;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <Text
      role="heading"
      aria-label="Wherein"
      allowFontScaling={false}
      style={{
        fontFamily: fonts.wordmark,
        fontSize: size,
        lineHeight: size * 1.3,
        color: colors[color],
      }}
    >
      Wherein<Text style={{ color: colors.accent }}>,</Text>
    </Text>
  );
}
