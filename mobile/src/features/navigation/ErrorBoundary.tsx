import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, spacing } from "@/core/theme";
import { EmptyState } from "@/shared/components";
import { DisconnectedFigure } from "@/shared/figures";

/** Replaces the root layout after a render error, so it uses none of that layout's providers. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        figure={<DisconnectedFigure />}
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, padding: spacing.page, backgroundColor: colors.background },
}));
