import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radius } from "@/core/theme";

import { Icon } from "./Icon";

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: "radio" | "checkbox";
}

export function SelectionMark({ isSelected, shape = "radio" }: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, shape === "radio" && styles.round, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={13} color="background" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
  round: { borderRadius: radius.full },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
