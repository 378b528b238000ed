import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Text } from "react-native-svg";

import { fonts, useColors } from "@/core/theme";

interface FigureProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** The canvas of an illustration in the manner of a patent figure. It shrinks to fit its parent. */
export function Figure({ width, height, children }: FigureProps): ReactNode {
  const colors = useColors();
  // Two views, because Yoga applies `aspectRatio` before `maxWidth` limits the width.
  return (
    <View aria-hidden style={{ width: "100%", maxWidth: width, alignSelf: "center" }}>
      <View style={{ width: "100%", aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G
            fill="none"
            stroke={colors.text}
            strokeWidth={1.3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {children}
          </G>
        </Svg>
      </View>
    </View>
  );
}

interface FigureLabelProps {
  x: number;
  y: number;
  text: string;
  fontSize?: number;
}

export function FigureLabel({ text, fontSize = 12, ...position }: FigureLabelProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...position}
      fill={colors.text}
      stroke="none"
      fontFamily={fonts.serifItalic}
      fontSize={fontSize}
    >
      {text}
    </Text>
  );
}
