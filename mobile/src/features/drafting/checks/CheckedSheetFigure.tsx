import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { useColors } from "@/core/theme";
import { Figure, FigureLabel } from "@/shared/figures";

/** The illustration of a draft without open findings. */
export function CheckedSheetFigure(): ReactNode {
  const { success } = useColors();
  return (
    <Figure width={240} height={140}>
      <Path d="M134 126H74V12h64l20 20v42M138 12v20h20" />
      <Path d="M74 20h-7v113h72" strokeWidth={0.7} />
      <Path d="M86 38h9v9h-9zM98 58h9v9h-9zM98 78h9v9h-9zM86 100h9v9h-9z" strokeWidth={1} />
      <Path d="M90.5 47v35.5H98M90.5 62.5H98" strokeWidth={0.7} />
      <Path d="M102 42.5h42M114 62.5h30M114 82.5h16M102 104.5h20" strokeWidth={0.8} />
      <Circle cx={158} cy={104} r={25} />
      <Circle cx={158} cy={104} r={20} strokeDasharray="3 3" strokeWidth={0.7} />
      <Path d="M148 104l7 7 13-14" stroke={success} strokeWidth={2} />
      <Path d="M42 58c14 0 28 6 48 14M204 66c-10 2-16 10-27 21" strokeWidth={0.7} />
      <FigureLabel x={26} y={61} text="40" />
      <FigureLabel x={207} y={68} text="42" />
    </Figure>
  );
}
