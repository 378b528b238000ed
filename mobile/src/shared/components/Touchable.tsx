import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "@/core/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows. `opacity` suits a filled control or bare text. */
  feedback?: "highlight" | "opacity";
}

export function Touchable({
  style,
  feedback = "highlight",
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const navigation = use(NavigationContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      onPress={(event) => {
        // The second tap of a double tap arrives during the transition, and would navigate again.
        if (!navigation || navigation.isFocused()) onPress?.(event);
      }}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  highlight: { backgroundColor: colors.surfacePressed },
  opacity: { opacity: 0.65 },
}));
