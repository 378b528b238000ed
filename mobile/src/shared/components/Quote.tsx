import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/core/theme";

import { MarkedText, type MarkedTextProps } from "./MarkedText";

/** An excerpt of patent text or of the user's own words. */
export function Quote(props: MarkedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <MarkedText variant="excerpt" color="textSecondary" {...props} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quote: { paddingLeft: 10, borderLeftWidth: 2, borderColor: colors.border },
}));
