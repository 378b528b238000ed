import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import FilePlus from "lucide-react-native/icons/file-plus";
import ListPlus from "lucide-react-native/icons/list-plus";
import PenLine from "lucide-react-native/icons/pen-line";
import Trash2 from "lucide-react-native/icons/trash-2";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { DraftDocument } from "@/core/api/documents";
import { useClientConfig } from "@/core/config/clientConfig";
import { useColors } from "@/core/theme";
import {
  InlineError,
  ListRow,
  type MenuItem,
  Sheet,
  type SheetController,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { type BlockDetails, findBlock } from "../blocks";
import { openEditor } from "../navigation";
import { RewriteSheet } from "../rewrite/RewriteSheet";
import { useDocumentEdits } from "../sync/useDocumentQuery";
import { useLastDefined } from "../useLastDefined";
import { findClaimActions, getDeleteRestriction, getMoveRestriction } from "./availability";
import { ClaimSources } from "./ClaimSources";
import { DeleteBlockSheet } from "./DeleteBlockSheet";
import { MoveSheet } from "./MoveSheet";
import { useInsertBlock } from "./useInsertBlock";

interface BlockSheetProps {
  controller: SheetController;
  document: DraftDocument;
  blockId: string | null;
  /** Asks the read view to scroll to a block, after the sheet has closed. */
  onShowBlock: (blockId: string) => void;
}

type BlockMenuProps = Omit<BlockSheetProps, "blockId"> & { block: BlockDetails };
type ActionSheets = Record<"rewrite" | "support" | "move" | "delete", SheetController>;

/** A block's sources and actions, and the sheets that those actions open. */
export function BlockSheet({ document, blockId, ...props }: BlockSheetProps): ReactNode {
  const currentTarget = useMemo(() => {
    const block = blockId === null ? undefined : findBlock(document, blockId);
    return block && { document, block };
  }, [document, blockId]);
  // A deletion removes the block while its sheet is still closing.
  const target = useLastDefined(currentTarget);
  return target && <BlockActionSheets key={target.block.id} {...target} {...props} />;
}

function BlockActionSheets({ controller, ...props }: BlockMenuProps): ReactNode {
  const sheets = { rewrite: useSheet(), support: useSheet(), move: useSheet(), delete: useSheet() };
  return (
    <>
      <BlockMenu controller={controller} sheets={sheets} {...props} />
      <RewriteSheet controller={sheets.rewrite} {...props} />
      <RewriteSheet controller={sheets.support} isSupport {...props} />
      <MoveSheet controller={sheets.move} {...props} />
      <DeleteBlockSheet controller={sheets.delete} {...props} />
    </>
  );
}

function ActionRow({ subtitle, disabledReason, ...item }: MenuItem): ReactNode {
  return <ListRow {...item} subtitle={disabledReason ?? subtitle} disabled={!!disabledReason} />;
}

function BlockMenu({
  controller,
  document,
  block,
  sheets,
  onShowBlock,
}: BlockMenuProps & { sheets: ActionSheets }): ReactNode {
  const { t } = useTranslation();
  const limit = useClientConfig().limits.rewritesPerDraft;
  const isUnsaved = useDocumentEdits(document.id).some(
    (edit) => edit.blockId === block.id && edit.refusal,
  );
  const syncReason = useOfflineReason() ?? (isUnsaved ? t("editor.actions.needsSave") : undefined);
  const remaining = document.remainingRewriteCount;
  const isClaim = block.kind === "claim";
  const openSheet = (name: keyof ActionSheets) => (): void =>
    controller.closeThen(sheets[name].open);

  return (
    <Sheet controller={controller} title={block.label}>
      <ClaimSources
        document={document}
        claimId={block.id}
        onShowBlock={(id) => controller.closeThen(() => onShowBlock(id))}
      />
      <ActionRow
        icon={PenLine}
        title={t("editor.actions.edit")}
        onPress={() => controller.closeThen(() => openEditor(document.id, block.id))}
      />
      <ActionRow
        icon={WandSparkles}
        title={t("editor.actions.rewrite")}
        subtitle={t("editor.actions.rewriteHint", { remaining, limit })}
        disabledReason={syncReason}
        onPress={openSheet("rewrite")}
      />
      {isClaim && (
        <ActionRow
          icon={FilePlus}
          title={t("editor.actions.support")}
          disabledReason={syncReason}
          onPress={openSheet("support")}
        />
      )}
      {(isClaim || block.kind === "paragraph") && (
        <>
          <InsertRow
            controller={controller}
            document={document}
            block={block}
            disabledReason={syncReason}
          />
          <ActionRow
            icon={ArrowUpDown}
            title={t("editor.actions.move")}
            subtitle={isClaim ? t("editor.actions.moveHint") : undefined}
            disabledReason={syncReason ?? getMoveRestriction(document, block.id)}
            onPress={openSheet("move")}
          />
          <ActionRow
            icon={Trash2}
            title={t(isClaim ? "editor.actions.deleteClaim" : "editor.actions.deleteParagraph")}
            isDestructive
            disabledReason={syncReason ?? getDeleteRestriction(document, block.id)}
            onPress={openSheet("delete")}
          />
        </>
      )}
    </Sheet>
  );
}

function InsertRow({
  controller,
  document,
  block,
  disabledReason,
}: Omit<BlockMenuProps, "onShowBlock"> & { disabledReason?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { insertClaim, insertParagraph, isPending, error } = useInsertBlock(
    document,
    controller.closeThen,
  );
  const template = findClaimActions(document, block.id)?.dependentTemplate;
  return (
    <>
      <ListRow
        icon={template ? CornerDownRight : ListPlus}
        title={t(template ? "editor.actions.addDependent" : "editor.actions.addParagraph")}
        subtitle={disabledReason}
        disabled={!!disabledReason || isPending}
        trailing={
          isPending && (
            <ActivityIndicator aria-label={t("common.loading")} color={colors.textMuted} />
          )
        }
        onPress={() => (template ? insertClaim(template) : insertParagraph(block.id))}
      />
      <InlineError error={error} />
    </>
  );
}
