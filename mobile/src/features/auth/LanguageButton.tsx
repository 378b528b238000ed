import ChevronDown from "lucide-react-native/icons/chevron-down";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LANGUAGE_NAMES, setLanguage, useLanguage } from "@/core/i18n";
import { MIN_TOUCH_SIZE, spacing } from "@/core/theme";
import {
  Icon,
  LANGUAGE_OPTIONS,
  OptionSheet,
  Text,
  Touchable,
  useSheet,
} from "@/shared/components";

export function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        accessibilityHint={t("common.language")}
        feedback="opacity"
        onPress={sheet.open}
        style={styles.button}
      >
        <Icon icon={Globe} size={18} />
        <Text variant="caption">{LANGUAGE_NAMES[language]}</Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <OptionSheet
        controller={sheet}
        title={t("common.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
