/** Keys that more than one feature reads or invalidates. A longer key extends its parent's. */
export const queryKeys = {
  credits: ["credits"],
  subscription: ["subscription"],
  projectLists: ["project-lists"],
  project: (projectId: string) => ["projects", projectId],
  projectRuns: (projectId: string) => ["projects", projectId, "runs"],
  projectAttachments: (projectId: string) => ["projects", projectId, "attachments"],
  runs: ["runs"],
  run: (runId: string) => ["runs", runId],
  document: (documentId: string) => ["documents", documentId],
};
