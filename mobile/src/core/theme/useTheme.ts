import { Platform, StyleSheet, type TextInputProps, useColorScheme } from "react-native";

import { usePreferences } from "@/core/storage/preferences";

import { type Colors, darkColors, lightColors } from "./colors";

export function useIsDark(): boolean {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  return (appearance === "system" ? systemScheme : appearance) === "dark";
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** The color props of every TextInput. */
export function useInputColors(): TextInputProps {
  const { accent, textMuted } = useColors();
  // iOS colors its caret by `selectionColor`, with which Android would hide the selected text.
  const caretColors =
    Platform.OS === "ios"
      ? { selectionColor: accent }
      : { cursorColor: accent, selectionHandleColor: accent };
  return { placeholderTextColor: textMuted, ...caretColors };
}

/** Builds a style sheet for each color scheme, and returns a hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
