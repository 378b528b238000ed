import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { type Language, useLanguage } from "@/core/i18n";
import { type ColorName, getTextStyle, type TextVariant, useColors } from "@/core/theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  isBold?: boolean;
  /** The text's own language, when it differs from the interface's. It selects the font. */
  language?: Language;
}

// Large type grows less, so that a title still fits a phone at 200% text size.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  display: 1.3,
  title: 1.5,
};

export function Text({
  variant = "body",
  color = "text",
  align,
  isBold,
  language,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useLanguage();
  return (
    <NativeText
      accessibilityLanguage={language}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        getTextStyle(variant, language ?? interfaceLanguage, isBold),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
