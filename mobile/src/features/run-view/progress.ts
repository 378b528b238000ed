import type { Schemas } from "@/core/api";
import type { Run } from "@/core/api/runs";

export type Stage = Schemas["Stage"];

export function listStages(tool: Run["tool"]): Stage[] {
  return tool === "drafting"
    ? ["reading", "claims", "writing", "checking"]
    : ["reading", "writing", "checking"];
}

/** The share of the run's steps that the server has reported as complete, from 0 to 1. */
export function computeProgressFraction({
  tool,
  progress,
}: Pick<Run, "tool" | "progress">): number {
  if (!progress) return 0;
  const stages = listStages(tool);
  const stageFraction = progress.completedCount / Math.max(1, progress.totalCount);
  return (stages.indexOf(progress.stage) + stageFraction) / stages.length;
}
