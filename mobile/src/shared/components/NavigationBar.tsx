import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { navigateBack } from "@/core/navigation";
import { MIN_TOUCH_SIZE, spacing } from "@/core/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface NavigationBarProps {
  title?: string;
  /** A modal closes with a cross instead of a back arrow. */
  isModal?: boolean;
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  isModal = false,
  onBack = navigateBack,
  leading,
  trailing,
}: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={[styles.side, !!leading && styles.wide]}>
        {leading ?? (
          <IconButton
            icon={isModal ? X : ChevronLeft}
            label={isModal ? t("common.close") : t("common.back")}
            size={24}
            onPress={onBack}
          />
        )}
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing, !!trailing && styles.wide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  wide: { minWidth: 2 * MIN_TOUCH_SIZE },
  trailing: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
