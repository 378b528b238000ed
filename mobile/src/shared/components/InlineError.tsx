import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { getErrorMessage } from "../errorMessage";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `error` is a worded message or a thrown error. Nothing is rendered without one. */
export function InlineError({ error }: { error: unknown }): ReactNode {
  const message = typeof error === "string" ? error : !!error && getErrorMessage(error);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.container}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={14} color="accent" />
      </View>
      <Text variant="caption" color="accent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", gap: 6 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
