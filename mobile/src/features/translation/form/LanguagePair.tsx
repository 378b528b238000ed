import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Language, LANGUAGE_NAMES } from "@/core/i18n";
import { createStyles, spacing } from "@/core/theme";
import {
  Column,
  Icon,
  IconButton,
  LANGUAGE_OPTIONS,
  OptionSheet,
  Row,
  Text,
  Touchable,
  useSheet,
} from "@/shared/components";

interface LanguagePairProps {
  source: Language;
  target: Language;
  onChange: (source: Language, target: Language) => void;
}

export function LanguagePair({ source, target, onChange }: LanguagePairProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.pair}>
      <LanguagePicker
        label={t("translation.form.from")}
        title={t("translation.form.fromTitle")}
        value={source}
        onChange={(language) => onChange(language, target)}
      />
      <IconButton
        icon={ArrowLeftRight}
        size={20}
        label={t("translation.form.swap")}
        onPress={() => onChange(target, source)}
      />
      <LanguagePicker
        label={t("translation.form.to")}
        title={t("translation.form.toTitle")}
        value={target}
        onChange={(language) => onChange(source, language)}
      />
    </Row>
  );
}

interface LanguagePickerProps {
  label: string;
  title: string;
  value: Language;
  onChange: (language: Language) => void;
}

function LanguagePicker({ label, ...props }: LanguagePickerProps): ReactNode {
  const styles = useStyles();
  const sheet = useSheet();
  return (
    <>
      <Touchable onPress={sheet.open} style={styles.picker}>
        <Column fill>
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          <Text variant="heading" language={props.value} maxFontSizeMultiplier={1.4}>
            {LANGUAGE_NAMES[props.value]}
          </Text>
        </Column>
        <Icon icon={ChevronDown} size={16} color="textMuted" />
      </Touchable>
      <OptionSheet controller={sheet} options={LANGUAGE_OPTIONS} {...props} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { marginTop: spacing.lg },
  picker: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
