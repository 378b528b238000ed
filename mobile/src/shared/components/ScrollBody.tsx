import { type ReactElement, type ReactNode, type Ref, use, useState } from "react";
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type RefreshControlProps,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useIsOnline } from "@/core/network";
import { spacing, useColors, useIsWindowShort } from "@/core/theme";

import { FooterHeightContext, useContentStyle } from "./Screen";

type RefreshHandler = () => Promise<unknown>;

/** The indicator follows only the user's pull, never a background refetch. */
function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.textMuted}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: RefreshHandler;
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling content. It keeps the focused input above the keyboard and the footer. */
export function ScrollBody({ children, onRefresh, style }: ScrollBodyProps): ReactNode {
  // The margin shows an input's hint or error. In a short window it would hide the caret.
  const caretMargin = useIsWindowShort() ? spacing.sm : spacing.xxxl + spacing.xxl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + caretMargin}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View style={[useContentStyle(), style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

interface VirtualizedBodyProps<Item> extends Omit<FlatListProps<Item>, "onRefresh"> {
  ref?: Ref<FlatList<Item>>;
  onRefresh?: RefreshHandler;
}

/** A screen's virtualized list. */
export function VirtualizedBody<Item>({
  onRefresh,
  contentContainerStyle,
  ...props
}: VirtualizedBodyProps<Item>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentStyle(), contentContainerStyle]}
      {...props}
    />
  );
}
