import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone, toneColors, useColors } from "@/core/theme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  tone?: Tone;
  message?: string;
  trailing?: ReactNode;
  /** Actions below the message. */
  children?: ReactNode;
}

/** A tinted panel that reports a state, such as a refund or a denied permission. */
export function Notice({
  icon,
  title,
  tone = "neutral",
  message,
  trailing,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row gap="sm">
        <Icon icon={icon} size={20} color={foreground} />
        <Text variant="heading" color={foreground} style={styles.text}>
          {title}
        </Text>
        {trailing}
      </Row>
      {!!message && <Text color="textSecondary">{message}</Text>}
      {children}
    </View>
  );
}

/** One line of small print with an icon. */
export function Note({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={icon} size={17} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, gap: spacing.sm },
  text: { flex: 1 },
});
