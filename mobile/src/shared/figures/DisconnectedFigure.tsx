import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import { useColors } from "@/core/theme";

import { Figure, FigureLabel } from "./Figure";

/** The illustration of a failure or a missing connection. */
export function DisconnectedFigure(): ReactNode {
  const { accent } = useColors();
  return (
    <Figure width={240} height={130}>
      <Path d="M10 60h40M10 74h40M190 60h40M190 74h40" />
      <Rect x={50} y={44} width={44} height={46} rx={5} />
      <Rect x={146} y={44} width={44} height={46} rx={5} />
      <Path d="M94 54h16v6H94M94 74h16v6H94" />
      <Path d="M146 54h16v6h-16M146 74h16v6h-16" strokeDasharray="3 2" strokeWidth={0.8} />
      <Path d="M57 50v34M62 50v34M67 50v34M173 50v34M178 50v34M183 50v34" strokeWidth={0.6} />
      <Path
        d="M128 28v10M114 32l5 8M142 32l-5 8M128 96v10M114 102l5-8M142 102l-5-8"
        stroke={accent}
      />
      <Path d="M52 22c8 4 12 12 18 22M190 112c-8-4-12-12-18-22" strokeWidth={0.7} />
      <FigureLabel x={36} y={21} text="20" />
      <FigureLabel x={193} y={119} text="22" />
    </Figure>
  );
}
