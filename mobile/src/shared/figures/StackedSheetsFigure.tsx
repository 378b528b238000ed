import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { useColors } from "@/core/theme";

import { Figure, FigureLabel } from "./Figure";

/** The illustration of an empty list. */
export function StackedSheetsFigure(): ReactNode {
  const { accent } = useColors();
  return (
    <Figure width={240} height={190}>
      <Path d="M50 84l70-32 70 32-70 32zM50 84v8l70 32 70-32v-8M120 116v8" />
      <Path
        d="M128 113v7M136 109v7M144 106v7M152 102v7M160 98v7M168 95v7M176 91v7M184 87v7"
        strokeWidth={0.6}
      />
      <Path
        d="M70 105l-20 9 70 32 70-32-20-9M70 127l-20 9 70 32 70-32-20-9"
        strokeDasharray="5 3"
        strokeWidth={0.8}
      />
      <Path d="M120 35v14" strokeDasharray="3 3" strokeWidth={0.7} />
      <Path d="M88 82l40-18M99 87l40-18M110 92l40-18M121 97l22-10" strokeWidth={0.8} />
      <Circle cx={120} cy={20} r={11} stroke={accent} />
      <Path d="M115 20h10M120 15v10" stroke={accent} strokeWidth={1.6} />
      <Path d="M52 46c8 4 14 14 26 24M204 142c-8 0-12-2-18-4" strokeWidth={0.7} />
      <FigureLabel x={36} y={44} text="10" />
      <FigureLabel x={208} y={147} text="12" />
    </Figure>
  );
}
