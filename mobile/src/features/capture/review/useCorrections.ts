import { useMemo, useState } from "react";

import type { AttachmentWithText } from "@/core/api/attachments";
import { useSession } from "@/core/auth";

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
  const { storage } = useSession();
  const updateAttachment = useUpdateAttachmentMutation(id);
  const itemName = `attachment-corrections:${projectId}:${id}`;
  const [edits, setEdits] = useState<PartEdits>(() =>
    JSON.parse(storage.getItem(itemName) ?? "{}"),
  );
  const savedParts = useMemo(() => splitIntoParts(extractedText ?? ""), [extractedText]);
  const parts = savedParts.map((savedPart, index) => {
    const edit = edits[index];
    return edit?.baseText === savedPart ? edit.text : savedPart;
  });
  const hasChanges = parts.some((part, index) => part !== savedParts[index]);

  function changePart(index: number, text: string): void {
    const nextEdits = { ...edits, [index]: { baseText: savedParts[index] ?? "", text } };
    setEdits(nextEdits);
    void storage.setItem(itemName, JSON.stringify(nextEdits));
  }

  function discardChanges(): void {
    setEdits({});
    void storage.removeItem(itemName);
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
