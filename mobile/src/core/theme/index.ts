export { type ColorName, type Tone, toneColors } from "./colors";
export {
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useHasTwoPanes,
  useIsWindowShort,
} from "./layout";
export { fontAssets, fonts, getTextStyle, type TextVariant } from "./typography";
export { createStyles, useColors, useInputColors, useIsDark } from "./useTheme";
