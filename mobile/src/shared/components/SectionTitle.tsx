import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Language } from "@/core/i18n";
import { spacing } from "@/core/theme";

import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface SectionTitleProps {
  title: string;
  language?: Language;
  detail?: string;
  action?: { label: string; onPress: () => void; disabled?: boolean; "aria-label"?: string };
}

export function SectionTitle({ title, language, detail, action }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text aria-hidden variant="excerpt" language="en" isBold color="accent">
          §
        </Text>
        <Text role="heading" variant="label" language={language} style={styles.title}>
          {title}
        </Text>
      </View>
      {!!detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {action && <TextButton isMuted style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 28,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.page,
    marginBottom: 6,
  },
  heading: {
    flexGrow: 1,
    // Not `flexShrink`: Yoga gives a sole flexible child a basis of 0, so the row would never wrap.
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  title: { flexShrink: 1, fontWeight: "700" },
  action: { justifyContent: "flex-end" },
});
