import { createContext, type ReactNode, use, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, MAX_COLUMN_WIDTH, spacing } from "@/core/theme";

import { OfflineBanner } from "./Banner";

/** The height that the floating tab bar covers, for screens inside the tabs. */
export const TabBarHeightContext = createContext(0);
export const FooterHeightContext = createContext(0);

/** The page margins, in a centered column on wide screens. */
export const pageColumnStyle: ViewStyle = {
  width: "100%",
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: "center",
  paddingHorizontal: spacing.page,
};

/** The content style of a scrolling body: the page column, clear of the bars below it. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  const coveredHeight = use(FooterHeightContext) > 0 ? 0 : insets.bottom + use(TabBarHeightContext);
  return [pageColumnStyle, { flexGrow: 1, paddingBottom: coveredHeight + spacing.xl }];
}

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays visible, above the keyboard when that is open. */
  footer?: ReactNode;
  /** Removes the margins around the footer, for a toolbar. */
  isFooterFlush?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isFooterFlush, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingTop = isFooterFlush ? 0 : spacing.md;
  const paddingBottom = Math.max(bottom, paddingTop);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: Math.max(top, spacing.sm), paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      <OfflineBanner />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: paddingBottom - paddingTop }}>
          <View
            style={[styles.footer, { paddingTop, paddingBottom }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View style={[!isFooterFlush && pageColumnStyle, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  footerContent: { gap: spacing.sm },
}));
