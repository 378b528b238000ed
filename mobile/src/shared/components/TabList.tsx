import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

/** The parent of tabs. iOS ignores the `tablist` and `tab` roles, and has `tabbar` instead. */
export function TabList(props: ViewProps): ReactNode {
  if (Platform.OS === "ios") {
    return <View accessibilityRole="tabbar" collapsable={false} {...props} />;
  }
  return <View role="tablist" {...props} />;
}
