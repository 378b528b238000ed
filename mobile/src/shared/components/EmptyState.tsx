import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/core/theme";

import { Text } from "./Text";

interface EmptyStateProps {
  figure: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ figure, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {figure}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.page,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  text: { maxWidth: 340, gap: spacing.sm },
});
