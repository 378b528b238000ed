import type { LucideIcon } from "lucide-react-native";
import Scale from "lucide-react-native/icons/scale";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import type { Schemas } from "@/core/api";
import { useIsOnline } from "@/core/network";
import { createStyles, spacing } from "@/core/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

function Banner({
  icon,
  text,
  ...props
}: ViewProps & { icon: LucideIcon; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner} {...props}>
      <Icon icon={icon} size={18} color="textSecondary" />
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner role="alert" icon={WifiOff} text={t("common.offlineBanner")} />
  );
}

const DISCLAIMER_KINDS = {
  drafting: "draft",
  translation: "draft",
  discovery: "signal",
  strategy: "signal",
  fto: "signal",
  mock_exam: "practice",
} as const;

/** Stands above every AI output, and cannot be dismissed. */
export function DisclaimerBanner({ tool }: { tool: Schemas["Tool"] }): ReactNode {
  const { t } = useTranslation();
  return <Banner icon={Scale} text={t(`common.disclaimer.${DISCLAIMER_KINDS[tool]}`)} />;
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    // Overlaps the border of a banner directly above.
    marginTop: -1,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
