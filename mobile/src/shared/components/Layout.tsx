import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/core/theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: LayoutProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Column align="center" style={[layout, style]} {...props} />;
}
