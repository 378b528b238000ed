import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { DraftDocument } from "@/core/api/documents";
import { getDraftText, type Run } from "@/core/api/runs";
import { openToolForm, TOOL_ICONS } from "@/features/runs";
import { type MenuItem, useOfflineReason } from "@/shared/components";

type DraftTextPart = Schemas["DraftTextPart"];

const TRANSLATED_PARTS: DraftTextPart[] = ["claims", "description"];

interface ToolMenuItems {
  items: MenuItem[];
  /** The request for the text to translate, which outlasts the menu. */
  textRequest: Pick<UseMutationResult, "isPending" | "error">;
}

/** The menu items that pass the edited draft to another tool. */
export function useToolMenuItems(
  run: Run,
  document: DraftDocument | undefined,
  hasUnsyncedEdits: boolean,
): ToolMenuItems {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const textRequest = useMutation({
    mutationFn: (part: DraftTextPart) => getDraftText(run.id, part),
  });
  if (!document) return { items: [], textRequest };

  // Both tools read the server's copy of the draft.
  const disabledReason =
    offlineReason ?? (hasUnsyncedEdits ? t("drafting.menu.unsynced") : undefined);
  // A form stores its text per key, so without the version it would reopen with outdated text.
  const key = `${document.id}:${document.version}`;

  const mockExamItem: MenuItem = {
    icon: TOOL_ICONS.mock_exam,
    title: t("drafting.menu.mockExam"),
    disabledReason,
    onPress: () => openToolForm("mock_exam", run.projectId, { key, input: { draftRunId: run.id } }),
  };
  const openTranslationForm = ({ text }: Schemas["DraftText"], part: DraftTextPart): void =>
    openToolForm("translation", run.projectId, {
      key: `${key}:${part}`,
      input: { sourceText: text, sourceLanguage: document.body.language },
    });
  const translationItems = TRANSLATED_PARTS.map((part): MenuItem => ({
    icon: TOOL_ICONS.translation,
    title: t(`drafting.menu.translate.${part}`),
    disabledReason,
    onPress: () => textRequest.mutate(part, { onSuccess: openTranslationForm }),
  }));
  return { items: [mockExamItem, ...translationItems], textRequest };
}
