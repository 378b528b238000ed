import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/core/theme";

/** `title` is the thick and thin pair of lines under a page title. */
export function Divider({
  variant = "row",
}: {
  variant?: "row" | "title" | "vertical";
}): ReactNode {
  const styles = useStyles();
  return <View style={styles[variant]} />;
}

const useStyles = createStyles((colors) => ({
  row: { height: 1, backgroundColor: colors.border },
  title: { height: 5, borderTopWidth: 2, borderBottomWidth: 1, borderColor: colors.text },
  vertical: { width: 1, alignSelf: "stretch", backgroundColor: colors.border },
}));
