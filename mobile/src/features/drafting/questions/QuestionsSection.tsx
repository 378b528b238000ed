import FilePlus from "lucide-react-native/icons/file-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Run } from "@/core/api/runs";
import { spacing } from "@/core/theme";
import { useProjectQuery } from "@/features/projects";
import { openToolForm } from "@/features/runs";
import { Button, Column, Notice, SectionTitle, Text, TextButton } from "@/shared/components";

import { appendAnswer, hasAnswer } from "./answers";
import { getRunDescription, useStoredAnswers } from "./hooks";
import { QuestionRow } from "./QuestionRow";

export function QuestionsSection({ run, questions }: { run: Run; questions: string[] }): ReactNode {
  const { t } = useTranslation();
  const [answers, storeAnswer] = useStoredAnswers(run);
  const description = useProjectQuery(run.projectId).data?.description ?? "";
  const addedAnswers = Object.values(answers).filter((answer) => hasAnswer(description, answer));
  if (questions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("drafting.questions.title")} />
      <Text variant="caption" color="textSecondary">
        {t("drafting.questions.introduction")}
      </Text>
      {questions.map((question, index) => (
        <QuestionRow
          key={question}
          run={run}
          number={index + 1}
          question={question}
          answer={answers[question] ?? ""}
          isAdded={hasAnswer(description, answers[question] ?? "")}
          onChangeAnswer={(answer) => storeAnswer(question, answer)}
        />
      ))}
      {addedAnswers.length > 0 && (
        <NewDraftOffer run={run} projectDescription={description} answers={addedAnswers} />
      )}
    </>
  );
}

interface NewDraftOfferProps {
  run: Run;
  projectDescription: string;
  answers: string[];
}

function NewDraftOffer({ run, projectDescription, answers }: NewDraftOfferProps): ReactNode {
  const { t } = useTranslation();
  const runDescription = getRunDescription(run);

  function openDraftingForm(source: "project" | "run", description: string): void {
    openToolForm("drafting", run.projectId, {
      key: `${run.id}:${source}:${answers.length}`,
      input: { ...run.input, tool: "drafting", description },
      attachmentIds: run.attachmentIds,
      outputLanguage: run.outputLanguage,
    });
  }

  return (
    <Column style={{ marginTop: spacing.lg }}>
      <Notice
        icon={FilePlus}
        title={t("drafting.questions.offerTitle")}
        message={t("drafting.questions.offerMessage")}
      >
        {/* The form fills an empty description from the project. */}
        <Button
          isCompact
          label={t("drafting.questions.newDraft")}
          onPress={() => openDraftingForm("project", "")}
        />
        {!projectDescription.includes(runDescription) && (
          <>
            <Text variant="caption" color="textSecondary">
              {t("drafting.questions.differentInput")}
            </Text>
            <TextButton
              label={t("drafting.questions.useRunInput")}
              onPress={() => openDraftingForm("run", answers.reduce(appendAnswer, runDescription))}
            />
          </>
        )}
      </Notice>
    </Column>
  );
}
