import { useWatch } from "react-hook-form";
import * as z from "zod/mini";

import type { RunSummary, ToolInput } from "@/core/api/runs";
import { type ToolForm, useProjectRunsQuery, useToolForm } from "@/features/runs";
import { OFFICES } from "@/shared/offices";

export const SOURCE_KINDS = ["run", "text", "attachments"] as const;

const formSchema = z.object({
  // null selects the project's draft if it has one, and otherwise pasted text.
  sourceKind: z.nullable(z.enum(SOURCE_KINDS)),
  draftText: z.string(),
  // null selects the latest draft.
  draftRunId: z.nullable(z.string()),
  // null follows the draft's language.
  office: z.nullable(z.enum(OFFICES)),
});

type SourceKind = (typeof SOURCE_KINDS)[number];
type MockExamFields = z.infer<typeof formSchema>;

/** What the run examines. At most one member is non-empty. */
export interface DraftSource {
  draftText: string | null;
  draftRunId: string | null;
  attachmentIds: string[];
}

export interface MockExamForm extends ToolForm<MockExamFields> {
  sourceKind: SourceKind;
  source: DraftSource;
  draftsQuery: ReturnType<typeof useProjectRunsQuery>;
  /** The project's finished drafting runs, latest first. */
  drafts: RunSummary[];
}

function getInitialSourceKind(input: Partial<ToolInput<"mock_exam">>): SourceKind | null {
  if (input.draftRunId) return "run";
  if (input.draftText) return "text";
  // Only a re-run has an office, and one with neither of the above examined attachments.
  return input.office ? "attachments" : null;
}

/** Switching to another kind of source keeps what was entered for the others. */
export function useMockExamForm(): MockExamForm {
  const form = useToolForm({
    tool: "mock_exam",
    schema: formSchema,
    getInitialFields: (input): MockExamFields => ({
      sourceKind: getInitialSourceKind(input),
      draftText: input.draftText ?? "",
      draftRunId: input.draftRunId ?? null,
      office: input.office ?? null,
    }),
  });
  const [chosenKind, draftText, draftRunId] = useWatch({
    control: form.fields.control,
    name: ["sourceKind", "draftText", "draftRunId"],
  });
  const draftsQuery = useProjectRunsQuery(form.project?.id ?? null, "drafting");
  const drafts = draftsQuery.data?.filter((run) => run.status === "done") ?? [];
  const selectedDraft = drafts.find((run) => draftRunId === null || run.id === draftRunId);
  const sourceKind = chosenKind ?? (selectedDraft && draftText === "" ? "run" : "text");
  const source = {
    draftText: sourceKind === "text" && draftText.trim() !== "" ? draftText : null,
    draftRunId: sourceKind === "run" && selectedDraft ? selectedDraft.id : null,
    attachmentIds: sourceKind === "attachments" ? form.attachmentIds : [],
  };
  return { ...form, attachmentIds: source.attachmentIds, sourceKind, source, draftsQuery, drafts };
}
