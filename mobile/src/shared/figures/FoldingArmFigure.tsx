import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/core/theme";

import { Figure, FigureLabel } from "./Figure";

/** The illustration of drafting. */
export function FoldingArmFigure({ hasLabels = true }: { hasLabels?: boolean }): ReactNode {
  const { accent } = useColors();
  return (
    <Figure width={350} height={210}>
      <Path d="M14 78h62a8 8 0 0 1 8 8v38a8 8 0 0 1-8 8H14" />
      <Path d="M14 72c5 10-5 16 0 26s-5 16 0 24-2 10 0 16" strokeWidth={0.8} />
      <Path
        d="M20 132l9-9M28 132l9-9M36 132l9-9M44 132l9-9M52 132l9-9M60 132l9-9M68 132l9-9M17 123h67"
        strokeWidth={0.6}
      />
      <Circle cx={34} cy={92} r={2.5} />
      <Circle cx={66} cy={92} r={2.5} />
      <Path d="M84 88h26M84 122h26" />
      <Circle cx={110} cy={105} r={17} />
      <Circle cx={110} cy={105} r={10} strokeWidth={0.7} />
      <Path d="M125.5 98H140M125.5 112H140M174 98h82M174 112h82" />
      <Path d="M180 108.5h50M236 108.5h12" strokeWidth={0.6} />
      <Rect x={140} y={93} width={34} height={24} rx={3} />
      <Path d="M147 97v16M152 97v16M157 97v16M162 97v16M167 97v16" strokeWidth={0.6} />
      <Rect x={256} y={94} width={36} height={22} rx={4} />
      <Path d="M260 94V74a4 4 0 0 1 4-4h20a4 4 0 0 1 4 4v20" />
      <Path d="M266 76v12M271 76v12M277 76v12M282 76v12" strokeWidth={0.6} />
      <Path d="M271 70v-9M277 70v-9" />
      <Rect x={267} y={52} width={14} height={9} rx={3} />
      <Path d="M267 56c-16-9-44-9-62-3 16 8 44 9 62 4M281 56c16-6 44-6 62 3-18 6-46 6-62-2" />
      <G strokeDasharray="5 3" strokeWidth={0.8} transform="rotate(27 110 105)">
        <Path d="M182 98h66M132 112h116" />
        <Rect x={248} y={94} width={36} height={22} rx={4} />
      </G>

      <G stroke={accent}>
        <Circle cx={110} cy={105} r={4} fill={accent} />
        <Path d="M276 125a168 168 0 0 1-8 33M266 150l2 8 7-5" />
      </G>
      {hasLabels && (
        <G>
          <G strokeWidth={0.7}>
            <Path d="M42 52c-2 10 8 14 6 26M96 52c2 14 12 22 13 48M160 58c-4 12 2 22-2 35M212 80c2 6 6 10 6 18M314 108c-8-2-12-14-26-22M76 160c10-6 18-20 26-39" />
          </G>
          <FigureLabel x={32} y={47} text="102" />
          <FigureLabel x={85} y={47} text="112" />
          <FigureLabel x={151} y={53} text="120" />
          <FigureLabel x={199} y={76} text="104" />
          <FigureLabel x={316} y={114} text="106" />
          <FigureLabel x={56} y={170} text="110" />
          <FigureLabel x={14} y={203} text="Fig. 1" fontSize={14} />
        </G>
      )}
    </Figure>
  );
}
