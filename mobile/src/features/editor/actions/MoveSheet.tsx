import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { DraftDocument } from "@/core/api/documents";
import {
  InlineError,
  NumberBadge,
  SectionTitle,
  Sheet,
  type SheetController,
} from "@/shared/components";

import { type BlockDetails, findBlock, listParagraphs } from "../blocks";
import { useOperationMutation } from "../sync/operations";
import { findClaimActions } from "./availability";
import { DisclosureRow, ExcerptRow } from "./rows";

interface MoveSheetProps {
  controller: SheetController;
  document: DraftDocument;
  block: BlockDetails;
  onShowBlock: (blockId: string) => void;
}

type Position = Pick<Schemas["MoveOperation"], "placement" | "anchorId">;

interface PositionListProps {
  document: DraftDocument;
  blockId: string;
  disabled: boolean;
  onSelect: (position: Position) => void;
}

export function MoveSheet({ controller, document, block, onShowBlock }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useOperationMutation(document);
  const PositionList = block.kind === "claim" ? ClaimPositions : ParagraphPositions;
  const moveBlock = (position: Position): void =>
    mutate(
      { type: "move", blockId: block.id, ...position },
      { onSuccess: () => controller.closeThen(() => onShowBlock(block.id)) },
    );
  return (
    <Sheet
      controller={controller}
      title={t("editor.move.title", { block: block.label.toLowerCase() })}
      footer={error && <InlineError error={error} />}
      isLocked={isPending}
    >
      <PositionList
        document={document}
        blockId={block.id}
        disabled={isPending}
        onSelect={moveBlock}
      />
    </Sheet>
  );
}

function PositionRow({
  document,
  disabled,
  onSelect,
  placement,
  anchorId,
  leading,
}: PositionListProps & Position & { leading?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const anchor = findBlock(document, anchorId);
  return (
    <ExcerptRow
      title={t(`editor.move.${placement}`, { block: anchor?.label.toLowerCase() })}
      excerpt={anchor?.text}
      language={document.body.language}
      leading={leading}
      disabled={disabled}
      onPress={() => onSelect({ placement, anchorId })}
    />
  );
}

function ClaimPositions(props: PositionListProps): ReactNode {
  const { document, blockId } = props;
  const { claims } = document.analysis;
  const currentNumber = claims.findIndex(({ id }) => id === blockId) + 1;
  const moveNumbers = findClaimActions(document, blockId)?.moveNumbers ?? [];
  return claims
    .filter(({ number }) => moveNumbers.includes(number))
    .map(({ id, number }) => (
      <PositionRow
        key={id}
        {...props}
        placement={number < currentNumber ? "before" : "after"}
        anchorId={id}
        leading={<NumberBadge number={number} />}
      />
    ));
}

/** The two neighbors, then every position by section. */
function ParagraphPositions(props: PositionListProps): ReactNode {
  const { t } = useTranslation();
  const { document, blockId } = props;
  const ids = listParagraphs(document).map(({ id }) => id);
  const previousId = ids[ids.indexOf(blockId) - 1];
  const nextId = ids[ids.indexOf(blockId) + 1];
  return (
    <>
      {!!previousId && <PositionRow {...props} placement="before" anchorId={previousId} />}
      {!!nextId && <PositionRow {...props} placement="after" anchorId={nextId} />}
      <SectionTitle title={t("editor.move.elsewhere")} />
      {document.analysis.sections.map(({ kind, heading }, index) => {
        const paragraphs = document.body.sections[index]?.paragraphs ?? [];
        const anchors = paragraphs.filter(({ id }) => id !== blockId);
        if (!anchors[0]) return null;
        return (
          <DisclosureRow
            key={kind}
            label={formatHeading(heading)}
            detail={String(paragraphs.length)}
          >
            <PositionRow {...props} placement="before" anchorId={anchors[0].id} />
            {anchors.map(({ id }) => (
              <PositionRow key={id} {...props} placement="after" anchorId={id} />
            ))}
          </DisclosureRow>
        );
      })}
    </>
  );
}

/** An office's heading in sentence case, without its brackets. */
function formatHeading(heading: string): string {
  return (heading.charAt(0) + heading.slice(1).toLowerCase()).replace(/[【】]/g, "");
}
