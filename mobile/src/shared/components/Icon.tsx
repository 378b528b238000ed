import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, useColors } from "@/core/theme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around an icon carries the label. */
export function Icon({ icon: Glyph, size = 22, color = "text" }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size < 16 ? 2 : 1.6} />
    </View>
  );
}
