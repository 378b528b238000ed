/** Cache changes that span several resources. Removing a query also erases it from the device. */
import type { QueryKey } from "@tanstack/react-query";

import { queryClient } from "./queryClient";
import { queryKeys } from "./queryKeys";
import type { Run } from "./runs";

/** For pull-to-refresh. Without `queryKey`, refetches every active query. */
export function refetchActiveQueries(queryKey?: QueryKey): Promise<void> {
  return queryClient.refetchQueries({ queryKey, type: "active" });
}

/** Refreshes what changes when a run of the project starts, finishes or is deleted. */
export function invalidateRunLists(projectId: string): void {
  for (const queryKey of [
    queryKeys.credits,
    queryKeys.projectLists,
    queryKeys.project(projectId),
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function removeRunQueries({ id, documentId }: Run): void {
  queryClient.removeQueries({ queryKey: queryKeys.run(id) });
  if (documentId) queryClient.removeQueries({ queryKey: queryKeys.document(documentId) });
}

export function evictRun(run: Run): void {
  removeRunQueries(run);
  invalidateRunLists(run.projectId);
}

export function evictProject(projectId: string): void {
  for (const [, run] of queryClient.getQueriesData<Run>({ queryKey: queryKeys.runs })) {
    if (run?.projectId === projectId) removeRunQueries(run);
  }
  queryClient.removeQueries({ queryKey: queryKeys.project(projectId) });
  invalidateRunLists(projectId);
}
