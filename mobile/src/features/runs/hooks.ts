import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { hasErrorCode, queryClient, queryKeys } from "@/core/api";
import { invalidateRunLists } from "@/core/api/cacheUpdates";
import { CURSOR_PAGINATION, selectItems } from "@/core/api/pagination";
import {
  deleteRun,
  getRun,
  listRuns,
  type Run,
  type RunRequest,
  type RunSummary,
  startRun,
  type Tool,
} from "@/core/api/runs";
import { useRefetchOnFocus } from "@/core/api/useRefetchOnFocus";

const POLL_INTERVAL_MS = 2_000;

export type NewRun = Omit<RunRequest, "id">;

export function isUnfinished({ status }: Pick<Run, "status">): boolean {
  return status === "queued" || status === "running";
}

/** Polls until the run has finished. React Query pauses polling in the background. */
export function useRunQuery(runId: string): UseQueryResult<Run> {
  const query = useQuery({
    queryKey: queryKeys.run(runId),
    queryFn: () => getRun(runId),
    refetchInterval: ({ state: { data, error } }) =>
      data && isUnfinished(data) && !hasErrorCode(error, "not_found") && POLL_INTERVAL_MS,
  });
  return useRefetchOnFocus(query);
}

export function useProjectRunsQuery(
  projectId: string | null,
  tool: Tool | null = null,
): UseInfiniteQueryResult<RunSummary[]> {
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.projectRuns(projectId ?? ""), tool],
    queryFn: projectId ? ({ pageParam }) => listRuns(projectId, tool, pageParam) : skipToken,
    ...CURSOR_PAGINATION,
    select: selectItems,
    refetchInterval: ({ state: { data } }) =>
      data && selectItems(data).some(isUnfinished) && POLL_INTERVAL_MS,
  });
  return useRefetchOnFocus(query);
}

/** Retrying an unchanged request reuses its ID, so a lost response never charges twice. */
export function useStartRunMutation(): UseMutationResult<Run, Error, NewRun> {
  const idByRequest = useRef(new Map<string, string>());
  return useMutation({
    mutationFn: (newRun) => {
      const requestKey = JSON.stringify(newRun);
      const id = idByRequest.current.get(requestKey) ?? randomUUID();
      idByRequest.current.set(requestKey, id);
      return startRun({ id, ...newRun });
    },
    onSuccess: (run) => queryClient.setQueryData(queryKeys.run(run.id), run),
    onError: (error) => {
      if (hasErrorCode(error, "cost_changed")) void queryClient.invalidateQueries();
    },
    onSettled: (_run, _error, { projectId }) => invalidateRunLists(projectId),
  });
}

export function useDeleteRunMutation(runId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteRun(runId) });
}
