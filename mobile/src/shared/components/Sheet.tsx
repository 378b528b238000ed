import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import {
  KeyboardAvoidingView,
  KeyboardController,
  useKeyboardState,
} from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  createStyles,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useIsWindowShort,
} from "@/core/theme";

import { Text } from "./Text";
import type { SheetController } from "./useSheet";

const OPEN_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 160, easing: Easing.in(Easing.quad) };
// Android's Modal has no onDismiss event, and the next screen can open the keyboard only after the
// app's window has regained focus.
const ANDROID_DISMISS_DELAY_MS = 80;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Mounted only while the sheet is shown, so its state resets between openings. */
  children: ReactNode;
  /** Stay visible above and below the content. In a short window they can scroll with it. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Stops the user from dismissing the sheet, such as while its request is pending. */
  isLocked?: boolean;
  /** Keeps a search field in `header` still while the number of results changes. */
  isFullHeight?: boolean;
}

/** Android ignores the keyboard request of `autoFocus`, made before the modal's window has focus. */
function refocusInput(): void {
  if (Platform.OS !== "android" || KeyboardController.isVisible()) return;
  const input = TextInput.State.currentlyFocusedInput();
  input?.blur();
  input?.focus();
}

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, close, handleDismissed } = props.controller;
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (isOpen || !isVisible) return;
    Keyboard.dismiss();
    const timer = setTimeout(() => {
      setIsVisible(false);
      if (Platform.OS === "android") setTimeout(handleDismissed, ANDROID_DISMISS_DELAY_MS);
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
      onShow={() => setTimeout(refocusInput, OPEN_TIMING.duration)}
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
  isFullHeight,
  onRequestClose,
  ...bodyProps
}: SheetProps & { onRequestClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const paddingBottom = Math.max(insets.bottom, spacing.lg);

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
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard's height already includes the bottom inset.
        keyboardVerticalOffset={spacing.lg - paddingBottom}
        style={[styles.fill, !isOpen && styles.closing]}
      >
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onRequestClose}
          style={[
            styles.dismissArea,
            !isFullHeight && styles.grow,
            { minHeight: insets.top + MIN_TOUCH_SIZE },
          ]}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[styles.panel, isFullHeight && styles.grow, { paddingBottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.titleArea}>
              <View style={styles.handle} />
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <SheetBody {...bodyProps} />
        </Animated.View>
      </KeyboardAvoidingView>
      <TouchBlocker />
    </GestureHandlerRootView>
  );
}

/** Covers an opening sheet, whose confirm button slides under the second tap of a double tap. */
function TouchBlocker(): ReactNode {
  const [isSliding, setIsSliding] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsSliding(false), OPEN_TIMING.duration);
    return () => clearTimeout(timer);
  }, []);

  return isSliding && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

function SheetBody({
  header,
  footer,
  children,
}: Pick<SheetProps, "header" | "footer" | "children">): ReactNode {
  const styles = useStyles();
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The header cannot move with the keyboard too: that would remount its focused input.
  const isFooterFixed = !(isWindowShort && isKeyboardVisible);
  const headerView = !!header && <View style={styles.content}>{header}</View>;
  const footerView = !!footer && <View style={[styles.content, styles.footer]}>{footer}</View>;
  return (
    <>
      {!isWindowShort && headerView}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        {isWindowShort && headerView}
        <View style={styles.content}>{children}</View>
        {!isFooterFixed && footerView}
      </ScrollView>
      {isFooterFixed && footerView}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  // A second tap on a closing sheet would repeat its action.
  closing: { pointerEvents: "none" },
  backdrop: { backgroundColor: colors.backdrop },
  grow: { flexGrow: 1 },
  dismissArea: { outlineWidth: 0, outlineStyle: "solid" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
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
