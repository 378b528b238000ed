import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getProject } from "@/core/api/projects";
import type { Run } from "@/core/api/runs";
import { useClientConfig } from "@/core/config/clientConfig";
import { useUpdateProjectMutation } from "@/features/projects";
import { countCharacters } from "@/shared/text";
import { useStoredItem } from "@/shared/useStoredItem";

import { appendAnswer } from "./answers";

type AnswerByQuestion = Record<string, string>;

export class DescriptionTooLongError extends Error {
  constructor(
    readonly length: number,
    readonly limit: number,
  ) {
    super(`description must have at most ${limit} characters, got ${length}`);
  }
}

export function getRunDescription({ input }: Run): string {
  return input.tool === "drafting" ? input.description : "";
}

/** The typed answers. They are stored on the device at every change. */
export function useStoredAnswers(
  run: Run,
): [AnswerByQuestion, (question: string, answer: string) => void] {
  const [storedAnswers, setStoredAnswers] = useStoredItem(
    `answers:${run.projectId}:${run.documentId}`,
  );
  const answers = JSON.parse(storedAnswers ?? "{}") as AnswerByQuestion;

  function storeAnswer(question: string, answer: string): void {
    setStoredAnswers(JSON.stringify({ ...answers, [question]: answer }));
  }

  return [answers, storeAnswer];
}

/** Appends an answer to the project's description. An empty one starts from the run's input. */
export function useAddAnswerMutation(run: Run): UseMutationResult<void, Error, string> {
  const limit = useClientConfig().limits.maxDescriptionLength;
  const updateProject = useUpdateProjectMutation(run.projectId);
  return useMutation({
    mutationFn: async (answer) => {
      // The cached project may predate an edit on another device, which the update would erase.
      const project = await getProject(run.projectId);
      const description = appendAnswer(project.description || getRunDescription(run), answer);
      const length = countCharacters(description);
      if (length > limit) throw new DescriptionTooLongError(length, limit);
      await updateProject.mutateAsync({ description });
    },
  });
}
