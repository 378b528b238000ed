import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/core/theme";

import { Divider } from "./Divider";
import { pageColumnStyle } from "./Screen";
import { Text } from "./Text";

interface PageTitleProps {
  title: string | ReactNode;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      <View>
        <View style={styles.row}>
          {typeof title === "string" ? (
            <Text role="heading" variant="display" style={styles.title}>
              {title}
            </Text>
          ) : (
            title
          )}
          {trailing}
        </View>
        {!!subtitle && <Text color="textMuted">{subtitle}</Text>}
      </View>
      <Divider variant="title" />
    </View>
  );
}

/** The fixed header of a tab's screen. */
export function TabHeader({
  isFullWidth,
  ...props
}: PageTitleProps & { isFullWidth?: boolean }): ReactNode {
  return (
    <View style={[pageColumnStyle, styles.tabHeader, isFullWidth && styles.fullWidth]}>
      <PageTitle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  title: { flex: 1 },
  tabHeader: { paddingBottom: spacing.sm },
  fullWidth: { maxWidth: "100%" },
});
