import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Run } from "@/core/api/runs";
import { useLanguage } from "@/core/i18n";
import { routes } from "@/core/navigation";
import {
  Button,
  DisabledReason,
  Sheet,
  type SheetController,
  Text,
  TextButton,
  TextField,
  useOfflineReason,
} from "@/shared/components";

import { isAnswerTooShort } from "./answers";
import { DescriptionTooLongError, useAddAnswerMutation } from "./hooks";

export interface AnswerProps {
  run: Run;
  number: number;
  question: string;
  answer: string;
  onChangeAnswer: (answer: string) => void;
}

export function AnswerSheet({
  controller,
  run,
  number,
  question,
  answer,
  onChangeAnswer,
}: AnswerProps & { controller: SheetController }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const addAnswer = useAddAnswerMutation(run);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isTooShort = isAnswerTooShort(answer, useLanguage());
  const { error } = addAnswer;
  const tooShortMessage = wasSubmitted && isTooShort && t("drafting.questions.tooShort");
  const tooLongMessage =
    error instanceof DescriptionTooLongError &&
    t("drafting.questions.tooLong", { length: error.length, limit: error.limit });

  function submitForm(): void {
    setWasSubmitted(true);
    if (!isTooShort) addAnswer.mutate(answer, { onSuccess: controller.close });
  }

  const footer = (
    <>
      <DisabledReason reason={offlineReason} />
      <Button
        label={t("drafting.questions.add")}
        disabled={!!offlineReason}
        isLoading={addAnswer.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet
      controller={controller}
      title={t("drafting.questions.question", { number })}
      footer={footer}
      isLocked={addAnswer.isPending}
    >
      <Text language={run.outputLanguage}>{question}</Text>
      <TextField
        label={t("drafting.questions.answer")}
        hint={t("drafting.questions.answerHint")}
        value={answer}
        onChangeText={onChangeAnswer}
        error={tooShortMessage || tooLongMessage || error}
        readOnly={addAnswer.isPending}
        multiline
        autoFocus
        style={styles.input}
      />
      {!!tooLongMessage && (
        <TextButton
          label={t("drafting.questions.editDescription")}
          onPress={() =>
            controller.closeThen(() => router.push(routes.projectDescription(run.projectId)))
          }
          style={styles.link}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Short enough to stay visible above a small phone's keyboard.
  input: { minHeight: 104, maxHeight: 156 },
  link: { marginVertical: 0 },
});
