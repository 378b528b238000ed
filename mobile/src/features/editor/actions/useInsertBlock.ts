import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/core/api";
import type { DraftDocument } from "@/core/api/documents";

import { openEditor } from "../navigation";
import { useOperationMutation } from "../sync/operations";

type Insertion = Schemas["InsertClaimOperation"] | Schemas["InsertParagraphOperation"];

interface BlockInserter {
  isPending: boolean;
  error: unknown;
  /** Without a template, the claim is independent. */
  insertClaim: (template?: Schemas["ClaimTemplate"]) => void;
  insertParagraph: (afterId: string) => void;
}

/** Inserts a block and opens its editor. `deferNavigation` lets a sheet close first. */
export function useInsertBlock(
  document: DraftDocument,
  deferNavigation = (navigate: () => void): void => navigate(),
): BlockInserter {
  const { mutate, isPending, error } = useOperationMutation(document);
  function insertBlock(operation: Insertion, caret: number): void {
    const navigate = (): void =>
      openEditor(document.id, operation.blockId, { start: caret, end: caret });
    mutate(operation, { onSuccess: () => deferNavigation(navigate) });
  }
  return {
    isPending,
    error,
    insertClaim: ({ prefix, suffix } = { prefix: "", suffix: "" }) =>
      insertBlock(
        { type: "insert_claim", blockId: randomUUID(), text: prefix + suffix },
        prefix.length,
      ),
    insertParagraph: (afterId) =>
      insertBlock({ type: "insert_paragraph", blockId: randomUUID(), afterId, text: "" }, 0),
  };
}
