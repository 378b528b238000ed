import { BlurView } from "expo-blur";
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import CircleUser from "lucide-react-native/icons/circle-user";
import Folder from "lucide-react-native/icons/folder";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { createStyles, radius, spacing, useIsDark } from "@/core/theme";
import { Icon, TabList, Text, Touchable } from "@/shared/components";

/** The bar and its margin, above the bottom inset. */
export const TAB_BAR_HEIGHT = 76;

const TABS = [
  { routeName: "index", icon: House, labelKey: "common.tabs.home" },
  { routeName: "projects", icon: Folder, labelKey: "common.tabs.projects" },
  { routeName: "account", icon: CircleUser, labelKey: "common.tabs.account" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Android's three-button navigation bar is opaque, so the tab bar keeps a gap above it.
  const bottom = Math.max(
    insets.bottom + (Platform.OS === "android" ? spacing.sm : -spacing.sm),
    spacing.md,
  );
  return (
    <View style={[styles.bar, { bottom }]}>
      <TabBarBackground />
      <TabList style={styles.tabs}>
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? "text" : "textMuted";
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon icon={icon} color={color} />
              <Text
                variant="footnote"
                isBold={isSelected}
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}

/** Glass on iOS 26 and later, a blur on earlier iOS, and an opaque surface elsewhere. */
function TabBarBackground(): ReactNode {
  const styles = useStyles();
  const scheme = useIsDark() ? "dark" : "light";
  const style = [StyleSheet.absoluteFill, styles.background];
  if (Platform.OS !== "ios") return <View style={[style, styles.opaque]} />;
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={scheme} style={style} />;
  }
  return <BlurView tint={scheme} intensity={90} style={style} />;
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: "absolute",
    alignSelf: "center",
    borderRadius: radius.full,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  background: {
    overflow: "hidden",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  opaque: { backgroundColor: colors.surface },
  tabs: { flexDirection: "row", padding: 5 },
  tab: {
    minWidth: 84,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.surfacePressed },
}));
