import { useMemo } from "react";

import type { AttachmentWithText } from "@/core/api/attachments";
import { useStoredItem } from "@/shared/useStoredItem";

import { useUpdateAttachmentMutation } from "../hooks";
import { splitIntoParts } from "./textParts";

/** By part index. An edit applies only while the server's part still equals its `baseText`. */
type PartEdits = Partial<Record<number, { baseText: string; text: string }>>;

export interface Corrections {
  parts: string[];
  hasChanges: boolean;
  isSaving: boolean;
  error: Error | null;
  changePart: (index: number, text: string) => void;
  discardChanges: () => void;
  saveChanges: (onSaved: () => void) => void;
}

/** The user's corrections to the extracted text. They stay on the device until they are saved. */
export function useCorrections({ id, projectId, extractedText }: AttachmentWithText): Corrections {
  const updateAttachment = useUpdateAttachmentMutation(id);
  const [storedEdits, setStoredEdits] = useStoredItem(`attachment-corrections:${projectId}:${id}`);
  const edits = JSON.parse(storedEdits ?? "{}") as PartEdits;
  const savedParts = useMemo(() => splitIntoParts(extractedText ?? ""), [extractedText]);
  const parts = savedParts.map((savedPart, index) => {
    const edit = edits[index];
    return edit?.baseText === savedPart ? edit.text : savedPart;
  });
  const hasChanges = parts.some((part, index) => part !== savedParts[index]);

  function changePart(index: number, text: string): void {
    const nextEdits = { ...edits, [index]: { baseText: savedParts[index] ?? "", text } };
    setStoredEdits(JSON.stringify(nextEdits));
  }

  function discardChanges(): void {
    setStoredEdits(null);
  }

  function saveChanges(onSaved: () => void): void {
    if (!hasChanges) return onSaved();
    updateAttachment.mutate(
      { extractedText: parts.join("") },
      {
        onSuccess: () => {
          discardChanges();
          onSaved();
        },
      },
    );
  }

  const { isPending: isSaving, error } = updateAttachment;
  return { parts, hasChanges, isSaving, error, changePart, discardChanges, saveChanges };
}
