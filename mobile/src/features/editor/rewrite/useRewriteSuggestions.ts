import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { Schemas } from "@/core/api";
import { createRewrite } from "@/core/api/documents";

import type { BlockDetails } from "../blocks";
import { refetchDocument } from "../sync/documentCache";
import { useEditQueue } from "../sync/hooks";

export type RewriteAction = Schemas["RewriteAction"];
export type Suggestion = Schemas["RewriteResponse"];
type RewriteInput = Pick<Schemas["RewriteRequest"], "action" | "instruction">;

interface RewriteSuggestions {
  mutation: UseMutationResult<void, Error, RewriteInput>;
  getSuggestion: (action: RewriteAction) => Suggestion | undefined;
  discardSuggestion: (action: RewriteAction) => void;
}

/** Keeps one suggestion per action until it is used or discarded, since each one is counted. */
export function useRewriteSuggestions(documentId: string, block: BlockDetails): RewriteSuggestions {
  const queue = useEditQueue();
  const [suggestions, setSuggestions] = useState<Partial<Record<RewriteAction, Suggestion>>>({});
  // A retry repeats the ID of the failed request, so a lost response is not counted twice.
  const [pendingRequestIds] = useState(() => new Map<string, string>());

  const mutation = useMutation({
    mutationFn: async (input: RewriteInput) => {
      const inputKey = JSON.stringify([input, block.text]);
      const id = pendingRequestIds.get(inputKey) ?? randomUUID();
      pendingRequestIds.set(inputKey, id);
      await queue.syncEdits();
      const suggestion = await createRewrite(documentId, { id, blockId: block.id, ...input });
      pendingRequestIds.delete(inputKey);
      setSuggestions((current) => ({ ...current, [input.action]: suggestion }));
    },
    onSettled: () => void refetchDocument(documentId),
  });

  return {
    mutation,
    getSuggestion: (action) => {
      const suggestion = suggestions[action];
      return action === "support" || suggestion?.baseText === block.text ? suggestion : undefined;
    },
    discardSuggestion: (action) =>
      setSuggestions((current) => ({ ...current, [action]: undefined })),
  };
}
