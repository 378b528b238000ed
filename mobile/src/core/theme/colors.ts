export const lightColors = {
  background: "#FCFBF8",
  surface: "#FFFFFF",
  surfaceMuted: "#F4F1EA",
  surfacePressed: "#EAE6DC",
  text: "#14120E",
  textSecondary: "#45413A",
  textMuted: "#69645A",
  border: "#DDD8CC",
  accent: "#A3241B",
  accentSoft: "#FBE9E5",
  success: "#2B6140",
  successSoft: "#E4F0E6",
  warning: "#805200",
  warningSoft: "#FBF0D3",
  backdrop: "rgba(20, 18, 14, 0.46)",
  shadow: "rgba(20, 18, 14, 0.14)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#15120D",
  surface: "#1D1A14",
  surfaceMuted: "#26221A",
  surfacePressed: "#332D23",
  text: "#F4F0E6",
  textSecondary: "#D3CCBD",
  textMuted: "#A39C8C",
  border: "#3B352A",
  accent: "#EC7F74",
  accentSoft: "#3A1F1B",
  success: "#82C093",
  successSoft: "#1C2E21",
  warning: "#E2B457",
  warningSoft: "#362A10",
  backdrop: "rgba(0, 0, 0, 0.66)",
  shadow: "rgba(0, 0, 0, 0.5)",
};

export type Tone = "neutral" | "accent" | "success" | "warning";

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  accent: { foreground: "accent", background: "accentSoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
};
