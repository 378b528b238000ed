import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, radius, spacing } from "@/core/theme";

import { Text } from "./Text";
import type { SheetController } from "./useSheet";

const OPEN_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 160, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 80;
const MAX_SHEET_WIDTH = 560;

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Mounted only while the sheet is shown, so its state resets between openings. */
  children: ReactNode;
  /** Stay visible above and below the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Stops the user from dismissing the sheet, such as while its request is pending. */
  isLocked?: boolean;
  /** Keeps a search field in `header` still while the number of results changes. */
  isFullHeight?: boolean;
}

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, close, handleDismissed } = props.controller;
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (isOpen || !isVisible) return;
    const timer = setTimeout(() => {
      setIsVisible(false);
      // Android's Modal has no onDismiss event.
      if (Platform.OS === "android") handleDismissed();
    }, CLOSE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isVisible, handleDismissed]);

  const requestClose = (): void => {
    if (!props.isLocked) close();
  };
  return (
    <Modal
      aria-label={props.title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={requestClose}
      onDismiss={handleDismissed}
    >
      <SheetPanel {...props} onRequestClose={requestClose} />
    </Modal>
  );
}

function SheetPanel({
  controller: { isOpen },
  title,
  header,
  footer,
  isFullHeight,
  children,
  onRequestClose,
}: SheetProps & { onRequestClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(isOpen ? withTiming(0, OPEN_TIMING) : withTiming(height, CLOSE_TIMING));
  }, [isOpen, height, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, OPEN_TIMING));
      if (event.translationY > DISMISS_DISTANCE) onRequestClose();
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onRequestClose}
          style={[
            styles.dismissArea,
            !isFullHeight && styles.grow,
            { minHeight: insets.top + spacing.xl },
          ]}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.panel,
            isFullHeight && styles.grow,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.titleArea}>
              <View style={styles.handle} />
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          {!!header && <View style={styles.content}>{header}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  grow: { flexGrow: 1 },
  dismissArea: { outlineWidth: 0, outlineStyle: "solid" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  titleArea: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm, gap: spacing.lg },
  handle: {
    width: 36,
    height: 5,
    alignSelf: "center",
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: spacing.page },
  footer: { paddingTop: spacing.lg, gap: spacing.sm },
}));
