import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { createStyles, spacing } from "@/core/theme";
import { Text } from "@/shared/components";

export const CODE_LENGTH = 6;

/** Accepts full-width digits, "123 456", and a pasted sentence that contains the code. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize("NFKC");
  return (
    /\d{6}/.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, "").slice(0, CODE_LENGTH)
  );
}

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six cells, so that autofill and paste work as in any text field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === code.length && styles.active,
            ]}
          >
            <Text variant="numeric" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code")}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  digit: { fontSize: 24, lineHeight: 32 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
}));
