import type { Schemas } from "@/core/api";
import type { Run } from "@/core/api/runs";
import { i18n } from "@/core/i18n";
import { openToolForm } from "@/features/runs";
import { joinDetails } from "@/shared/text";

export type Direction = Schemas["DiscoveryDirection"];

/** "2 go · 1 decline". The server sorts directions by verdict. */
export function formatVerdictCounts(directions: Direction[]): string {
  const verdicts = directions.map((direction) => direction.verdict);
  const counts = [...new Set(verdicts)].map((verdict) =>
    i18n.t(`discovery.verdictCounts.${verdict}`, {
      number: verdicts.filter((other) => other === verdict).length,
    }),
  );
  return joinDetails(...counts);
}

/** The direction stays out of `description`, so the draft marks its features as AI additions. */
export function openDraftingForm(run: Run, direction: Direction, directionIndex: number): void {
  openToolForm("drafting", run.projectId, {
    key: `${run.id}-${directionIndex}`,
    input: {
      description: run.input.tool === "discovery" ? run.input.problemStatement : "",
      direction: [direction.title, direction.summary, ...direction.features].join("\n"),
    },
    attachmentIds: run.attachmentIds,
    outputLanguage: run.outputLanguage,
  });
}
