import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStyles, spacing } from "@/core/theme";

interface CardProps extends ViewProps {
  variant?: "outlined" | "emphasized" | "muted";
}

export function Card({ variant = "outlined", style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: { padding: 14, gap: spacing.sm, borderWidth: 1, backgroundColor: colors.surface },
  outlined: { borderColor: colors.border },
  emphasized: { borderColor: colors.text },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
}));
