import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { PlayfairDisplay_700Bold } from "@expo-google-fonts/playfair-display/700Bold";
import { PlayfairDisplay_700Bold_Italic } from "@expo-google-fonts/playfair-display/700Bold_Italic";
import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { Platform, type TextStyle } from "react-native";

import type { Language } from "@/core/i18n";

export const fonts = {
  display: "PlayfairDisplay_700Bold",
  wordmark: "PlayfairDisplay_700Bold_Italic",
  serif: "SourceSerif4_400Regular",
  serifItalic: "SourceSerif4_400Regular_Italic",
  serifBold: "SourceSerif4_600SemiBold",
  monospace: "JetBrainsMono_500Medium",
};

export const fontAssets = {
  PlayfairDisplay_700Bold,
  PlayfairDisplay_700Bold_Italic,
  SourceSerif4_400Regular,
  SourceSerif4_400Regular_Italic,
  SourceSerif4_600SemiBold,
  JetBrainsMono_500Medium,
};

const displayFont: TextStyle = { fontFamily: fonts.display, fontVariant: ["lining-nums"] };

const textVariants = {
  figure: { ...displayFont, fontSize: 56, lineHeight: 66 },
  display: { ...displayFont, fontSize: 32, lineHeight: 38 },
  title: { ...displayFont, fontSize: 23, lineHeight: 29 },
  document: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 26 },
  excerpt: { fontFamily: fonts.serif, fontSize: 15, lineHeight: 22 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  footnote: { fontSize: 12, lineHeight: 16 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  numeric: { fontFamily: fonts.monospace, fontSize: 15, lineHeight: 21 },
  numericSmall: { fontFamily: fonts.monospace, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

// Android offers no family name per language; it picks CJK glyph forms from the device's locale.
const CJK_FONTS: Partial<Record<Language, string>> = Platform.select({
  ios: {
    "zh-Hans": "PingFang SC",
    "zh-Hant": "PingFang TC",
    ko: "Apple SD Gothic Neo",
    ja: "Hiragino Sans",
  },
  default: {},
});

// CJK glyphs fill the em square, and a CJK label has no uppercase to distinguish it from a caption.
const CJK_SIZES: Partial<Record<TextVariant, TextStyle>> = {
  display: { fontSize: 28 },
  label: { fontSize: 13, lineHeight: 18 },
};

export function getTextStyle(variant: TextVariant, language: Language, isBold = false): TextStyle {
  const style: TextStyle = textVariants[variant];
  const isForDigits = style.fontFamily === fonts.monospace || variant === "figure";
  if (isForDigits) return style;
  if (language !== "en") {
    const fontWeight = isBold || style.fontFamily === fonts.display ? "700" : style.fontWeight;
    const size = CJK_SIZES[variant];
    return { ...style, ...size, fontFamily: CJK_FONTS[language], fontWeight, letterSpacing: 0 };
  }
  if (!isBold) return style;
  // Each weight of a bundled font is its own family.
  if (style.fontFamily === fonts.serif) return { ...style, fontFamily: fonts.serifBold };
  return style.fontFamily ? style : { ...style, fontWeight: "600" };
}
