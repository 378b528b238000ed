import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/core/theme";

import { Button } from "./Button";
import { Text } from "./Text";

interface EmptyStateProps {
  figure: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  action?: ComponentProps<typeof Button>;
  children?: ReactNode;
}

export function EmptyState({
  figure,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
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
      {action && <Button {...action} style={styles.action} />}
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
  action: { minWidth: 230 },
  text: { maxWidth: 340, gap: spacing.sm },
});
