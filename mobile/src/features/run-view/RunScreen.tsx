import * as Haptics from "expo-haptics";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";

import { hasErrorCode } from "@/core/api";
import { invalidateRunLists } from "@/core/api/cacheUpdates";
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
  if (run.output) return <RunResult run={run} output={run.output} />;
  return isUnfinished(run) ? <RunProgress run={run} /> : <RunFailure run={run} />;
}

function RunResult({ run, output }: { run: Run; output: ToolOutput }): ReactNode {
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

/** When the run finishes on screen, plays a haptic and refreshes the balance and the lists. */
function useCompletionFeedback(run: Run | undefined): void {
  const wasUnfinished = useRef(false);
  useEffect(() => {
    if (!run) return;
    if (wasUnfinished.current && !isUnfinished(run)) {
      const feedbackTypes = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(
        run.status === "done" ? feedbackTypes.Success : feedbackTypes.Error,
      );
      invalidateRunLists(run.projectId);
    }
    wasUnfinished.current = isUnfinished(run);
  }, [run]);
}
