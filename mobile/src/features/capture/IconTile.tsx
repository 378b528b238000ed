import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { createStyles, MIN_TOUCH_SIZE, useColors } from "@/core/theme";
import { Icon } from "@/shared/components";

/** The framed icon at the start of a source row or an attachment row. */
export function IconTile({ icon, isBusy }: { icon: LucideIcon; isBusy?: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.tile}>
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon icon={icon} size={20} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
