import { useWindowDimensions } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, xxxl: 48 };
export const radius = { tag: 4, control: 8, sheet: 22, full: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 680;
const MIN_TWO_PANE_WIDTH = 768;
const SHORT_WINDOW_HEIGHT = 500;

/** True on a tablet. A phone in landscape is wide enough for two panes, but too short. */
export function useHasTwoPanes(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TWO_PANE_WIDTH && height >= SHORT_WINDOW_HEIGHT;
}

/** True when only a few lines fit above the keyboard: a phone in landscape, or very large text. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
