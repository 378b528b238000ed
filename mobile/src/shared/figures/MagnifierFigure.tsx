import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { useColors } from "@/core/theme";

import { Figure, FigureLabel } from "./Figure";

/** The illustration of a search without results, or of a missing item. */
export function MagnifierFigure(): ReactNode {
  const { accent } = useColors();
  return (
    <Figure width={240} height={150}>
      <Path d="M128 128H62V16h62l20 20v20M124 16v20h20" />
      <Path
        d="M74 44h34M74 56h44M74 68h32M74 80h28M74 92h28M74 104h20"
        strokeDasharray="5 3"
        strokeWidth={0.8}
      />
      <Circle cx={144} cy={88} r={30} />
      <Circle cx={144} cy={88} r={24} strokeWidth={0.7} />
      <Path d="M163 112l24 26a5 5 0 0 0 8-7l-25-27" />
      <Path d="M173 122l7-7M177 126l7-7M181 131l7-7" strokeWidth={0.6} />
      <Path d="M137 81l14 14M151 81l-14 14" stroke={accent} strokeWidth={1.6} />
      <Path d="M38 34c8 2 14 10 24 14M200 58c-10 2-16 12-28 18" strokeWidth={0.7} />
      <FigureLabel x={22} y={34} text="30" />
      <FigureLabel x={203} y={60} text="32" />
    </Figure>
  );
}
