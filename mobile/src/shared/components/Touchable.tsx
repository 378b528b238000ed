import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "@/core/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows. `opacity` suits a filled control or bare text. */
  feedback?: "highlight" | "opacity";
}

export function Touchable({ style, feedback = "highlight", ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  highlight: { backgroundColor: colors.surfacePressed },
  opacity: { opacity: 0.65 },
}));
