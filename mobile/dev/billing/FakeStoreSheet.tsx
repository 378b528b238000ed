import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { create } from "zustand";

import { createStyles, radius, spacing } from "@/core/theme";
import { Button, Text } from "@/shared/components";

const TITLE = "Test store";

interface ChoiceRequest {
  message: string;
  choices: { label: string; select: () => void }[];
  dismiss: () => void;
}

const useChoiceRequest = create<ChoiceRequest | null>(() => null);

export function requestStoreChoice<Choice extends string>(
  message: string,
  labels: Record<Choice, string>,
): Promise<Choice | null> {
  return new Promise((resolve) => {
    function closeSheet(choice: Choice | null): void {
      useChoiceRequest.setState(null, true);
      resolve(choice);
    }
    const choices = (Object.keys(labels) as Choice[]).map((choice) => ({
      label: labels[choice],
      select: () => closeSheet(choice),
    }));
    useChoiceRequest.setState({ message, choices, dismiss: () => closeSheet(null) }, true);
  });
}

/** Stands in for the system's payment sheet. It renders outside the providers that Sheet needs. */
export function FakeStoreSheet(): ReactNode {
  const styles = useStyles();
  const request = useChoiceRequest();
  if (!request) return null;
  return (
    <Modal
      aria-label={TITLE}
      visible
      transparent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={request.dismiss}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <View style={styles.panel}>
          <Text role="heading" variant="title" language="en">
            {TITLE}
          </Text>
          <Text color="textSecondary" language="en">
            {request.message}
          </Text>
          {request.choices.map(({ label, select }) => (
            <Button key={label} variant="secondary" isCompact label={label} onPress={select} />
          ))}
          <Button variant="plain" isCompact label="Cancel" onPress={request.dismiss} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxxl,
  },
  panel: {
    width: "100%",
    maxWidth: 420,
    gap: spacing.sm,
    padding: spacing.page,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
