import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { hasErrorCode } from "@/core/api";
import type { Run, ToolOutput } from "@/core/api/runs";
import { DiscoveryResult } from "@/features/discovery";
import { DraftingResult } from "@/features/drafting";
import { FtoResult } from "@/features/fto";
import { MockExamResult } from "@/features/mock-exam";
import { isUnfinished, useRunQuery } from "@/features/runs";
import { StrategyResult } from "@/features/strategy";
import { TranslationResult } from "@/features/translation";
import { NavigationBar, QueryFallback, Screen, Skeleton } from "@/shared/components";

import { RunFailure } from "./RunFailure";
import { RunProgress } from "./RunProgress";
import { useCompletionFeedback } from "./useCompletionFeedback";

export function RunScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useRunQuery(runId);
  const run = hasErrorCode(query.error, "not_found") ? undefined : query.data;
  useCompletionFeedback(run);

  if (!run) {
    return (
      <Screen header={<NavigationBar />}>
        <QueryFallback query={query} skeleton={<Skeleton shape="paragraphs" />} />
      </Screen>
    );
  }
  if (run.output) return <ToolOutputScreen run={run} output={run.output} />;
  return isUnfinished(run) ? <RunProgress run={run} /> : <RunFailure run={run} />;
}

function ToolOutputScreen({ run, output }: { run: Run; output: ToolOutput }): ReactNode {
  switch (output.tool) {
    case "drafting":
      return <DraftingResult run={run} />;
    case "discovery":
      return <DiscoveryResult run={run} output={output} />;
    case "strategy":
      return <StrategyResult run={run} output={output} />;
    case "mock_exam":
      return <MockExamResult run={run} output={output} />;
    case "fto":
      return <FtoResult run={run} output={output} />;
    case "translation":
      return <TranslationResult run={run} />;
  }
}
