import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useInputColors } from "@/core/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...inputColors}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton icon={X} size={18} label={t("common.clear")} onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.text,
  },
}));
