import type { ReactNode } from "react";
import { Text as NativeText, type TextStyle } from "react-native";

import { useLanguage } from "@/core/i18n";
import { getTextStyle, type Tone, toneColors, useColors } from "@/core/theme";

import { Text, type TextProps } from "./Text";

/** A range of UTF-16 code units. A tone highlights and underlines it. */
export interface TextMark {
  start: number;
  end: number;
  tone?: Tone;
  isBold?: boolean;
}

/** Splits `text` at every mark boundary. Where tones overlap, the earlier mark's wins. */
function splitAtMarks(text: string, marks: TextMark[]): TextMark[] {
  const boundaries = [...new Set([0, ...marks.flatMap((mark) => [mark.start, mark.end])])]
    .filter((index) => index < text.length)
    .sort((first, second) => first - second);
  return boundaries.map((start, index) => {
    const activeMarks = marks.filter((mark) => mark.start <= start && start < mark.end);
    return {
      start,
      end: boundaries[index + 1] ?? text.length,
      tone: activeMarks.find((mark) => mark.tone)?.tone,
      isBold: activeMarks.some((mark) => mark.isBold),
    };
  });
}

export interface MarkedTextProps extends Omit<TextProps, "children"> {
  text: string;
  marks?: TextMark[];
}

export function MarkedText({
  text,
  marks = [],
  variant = "document",
  ...props
}: MarkedTextProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useLanguage();
  const boldStyle = getTextStyle(variant, props.language ?? interfaceLanguage, true);
  const getToneStyle = (tone: Tone): TextStyle => ({
    backgroundColor: colors[toneColors[tone].background],
    textDecorationColor: colors[toneColors[tone].foreground],
    textDecorationLine: "underline",
  });
  return (
    <Text variant={variant} {...props}>
      {splitAtMarks(text, marks).map(({ start, end, tone, isBold }) =>
        tone || isBold ? (
          <NativeText key={start} style={[isBold && boldStyle, tone && getToneStyle(tone)]}>
            {text.slice(start, end)}
          </NativeText>
        ) : (
          text.slice(start, end)
        ),
      )}
    </Text>
  );
}
