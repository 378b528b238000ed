/**
 * An answer joins the description as its own paragraph, without its question. The AI wrote the
 * question, and the checks accept anything in the description as the inventor's own fact.
 */
import type { Language } from "@/core/i18n";
import { countCharacters } from "@/shared/text";

const MIN_ENGLISH_ANSWER_LENGTH = 15;
const MIN_CJK_ANSWER_LENGTH = 6;

/** Whether `answer` is too short to mean anything without its question, such as "Yes" or "3 mm". */
export function isAnswerTooShort(answer: string, language: Language): boolean {
  const minLength = language === "en" ? MIN_ENGLISH_ANSWER_LENGTH : MIN_CJK_ANSWER_LENGTH;
  return countCharacters(answer.trim()) < minLength;
}

export function hasAnswer(description: string, answer: string): boolean {
  return answer.trim() !== "" && `\n${description}\n`.includes(`\n${answer.trim()}\n`);
}

/** Idempotent, so that a retry after a lost response adds the answer once. */
export function appendAnswer(description: string, answer: string): string {
  if (hasAnswer(description, answer)) return description;
  return `${description.trimEnd()}\n\n${answer.trim()}`;
}
