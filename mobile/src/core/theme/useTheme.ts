import { StyleSheet, useColorScheme } from "react-native";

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
