import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/core/theme";
import { Icon, Row, Text } from "@/shared/components";

import type { SaveStatus } from "./hooks";

export const SAVE_STATUS_ICONS = {
  saved: Check,
  saving: RefreshCw,
  waiting: CloudOff,
  notStored: CircleAlert,
  refused: CircleAlert,
};

export function SaveStatusLabel({ status }: { status: SaveStatus }): ReactNode {
  const { t } = useTranslation();
  const isUnsaved = status === "notStored" || status === "refused";
  const color = isUnsaved ? "accent" : "textMuted";
  return (
    <Row gap="xs" style={styles.label}>
      <Icon icon={SAVE_STATUS_ICONS[status]} size={15} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {t(`editor.status.${isUnsaved ? "unsaved" : status}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  text: { flexShrink: 1 },
});
