import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import {
  Card,
  SectionTitle,
  SegmentedControl,
  Sheet,
  type SheetController,
  Skeleton,
} from "@/shared/components";

import { type BlockDetails, getBlockLabel } from "../blocks";
import { useOperationMutation } from "../sync/operations";
import { RewriteForm, SuggestButton } from "./RewriteForm";
import { SuggestionButtons, SuggestionView } from "./SuggestionView";
import {
  type RewriteAction,
  type Suggestion,
  useRewriteSuggestions,
} from "./useRewriteSuggestions";

const CLAIM_ACTIONS = ["broaden", "narrow", "clarify", "instruction"] as const;

interface RewriteSheetProps {
  controller: SheetController;
  document: DraftDocument;
  block: BlockDetails;
  /** Writes a new paragraph about the claim, instead of rewording it. */
  isSupport?: boolean;
  onShowBlock: (blockId: string) => void;
}

export function RewriteSheet({
  controller,
  document,
  block,
  isSupport,
  onShowBlock,
}: RewriteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [claimAction, setClaimAction] = useState<RewriteAction>("broaden");
  const [instruction, setInstruction] = useState("");
  const { mutation, getSuggestion, discardSuggestion } = useRewriteSuggestions(document.id, block);
  const acceptMutation = useOperationMutation(document);
  const hasActionChoice = block.kind === "claim" && !isSupport;
  const fixedAction = isSupport ? "support" : "instruction";
  const action = hasActionChoice ? claimAction : fixedAction;
  const suggestion = getSuggestion(action);
  const isRequestedAction = mutation.variables?.action === action;
  const isWriting = mutation.isPending && isRequestedAction;

  function acceptSuggestion({ id, blockId }: Suggestion): void {
    const showResult = (): void => {
      discardSuggestion(action);
      if (isSupport) onShowBlock(blockId);
    };
    acceptMutation.mutate(
      { type: "accept_rewrite", rewriteId: id },
      { onSuccess: () => controller.closeThen(showResult) },
    );
  }

  function getSectionTitle(): string {
    if (suggestion?.afterId) {
      return t("editor.move.after", { block: getBlockLabel(document, suggestion.afterId) });
    }
    return t(suggestion || isWriting ? "editor.rewrite.suggestion" : "editor.rewrite.currentText");
  }

  const footer = suggestion ? (
    <SuggestionButtons
      acceptLabel={t(isSupport ? "editor.rewrite.acceptSupport" : "editor.rewrite.accept")}
      isPending={acceptMutation.isPending}
      error={acceptMutation.error}
      onAccept={() => acceptSuggestion(suggestion)}
      onDiscard={() => discardSuggestion(action)}
    />
  ) : (
    <SuggestButton
      instruction={action === "instruction" ? instruction : undefined}
      remainingCount={document.remainingRewriteCount}
      isPending={mutation.isPending}
      error={isRequestedAction && mutation.error}
      onPress={(text) => {
        acceptMutation.reset();
        mutation.mutate({ action, instruction: text });
      }}
    />
  );
  const options = CLAIM_ACTIONS.map((value) => ({
    value,
    label: t(`editor.rewrite.actions.${value}`),
  }));

  return (
    <Sheet
      controller={controller}
      title={t(isSupport ? "editor.rewrite.supportTitle" : "editor.rewrite.title", {
        block: block.label.toLowerCase(),
      })}
      header={
        hasActionChoice && (
          <SegmentedControl options={options} value={action} onChange={setClaimAction} />
        )
      }
      footer={footer}
      isLocked={acceptMutation.isPending}
    >
      <SectionTitle
        title={getSectionTitle()}
        detail={t("editor.rewrite.remaining", { count: document.remainingRewriteCount })}
      />
      {suggestion && <SuggestionView document={document} suggestion={suggestion} />}
      {!suggestion && isWriting && (
        <Card>
          <Skeleton shape="paragraphs" count={1} />
        </Card>
      )}
      {!suggestion && !isWriting && (
        <RewriteForm
          action={action}
          text={block.text}
          language={document.body.language}
          instruction={instruction}
          onChangeInstruction={setInstruction}
        />
      )}
    </Sheet>
  );
}
