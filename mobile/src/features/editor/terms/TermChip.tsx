import type { ReactNode } from "react";
import { View } from "react-native";

import type { Language } from "@/core/i18n";
import { createStyles, MIN_TOUCH_SIZE, radius } from "@/core/theme";
import { Text, Touchable } from "@/shared/components";

interface TermChipProps {
  term: string;
  /** For screen readers. Defaults to `term`. */
  label?: string;
  language: Language;
  onPress: () => void;
}

export function TermChip({ term, label, language, onPress }: TermChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} feedback="opacity" onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <Text
          variant="excerpt"
          color="textSecondary"
          align="center"
          language={language}
          maxFontSizeMultiplier={1.4}
        >
          {term}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: 48, justifyContent: "center" },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceMuted,
  },
}));
