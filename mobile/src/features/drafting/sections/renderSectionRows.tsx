import type { ReactElement } from "react";

import type { DraftDocument } from "@/core/api/documents";

import { type Block, type DraftTab, groupFindingsByBlock, listSections } from "../outline";
import { FigureRow } from "./FigureRow";
import { ParagraphRow } from "./ParagraphRow";
import { SectionHeading } from "./SectionHeading";

interface SectionActions {
  onPressBlock: (blockId: string) => void;
  onOpenContents: () => void;
}

export function renderSectionRows(
  document: DraftDocument,
  tab: DraftTab,
  { onPressBlock, onOpenContents }: SectionActions,
): ReactElement[] {
  const { figures, language } = document.body;
  const findingsByBlock = groupFindingsByBlock(document);
  const analysisById = new Map(
    document.analysis.paragraphs.map((analysis) => [analysis.id, analysis]),
  );
  const figureRows = figures.map((figure) => (
    <FigureRow key={`figure:${figure.number}`} {...figure} />
  ));
  const renderParagraph = (block: Block): ReactElement => (
    <ParagraphRow
      key={block.id}
      block={block}
      analysis={analysisById.get(block.id)}
      findings={findingsByBlock.get(block.id)}
      language={language}
      onPress={onPressBlock}
    />
  );
  return listSections(document)
    .filter((section) => section.tab === tab)
    .flatMap(({ key, kind, heading, paragraphs }) => [
      <SectionHeading
        key={key}
        title={heading}
        language={language}
        onOpenContents={onOpenContents}
      />,
      ...paragraphs.map(renderParagraph),
      ...(kind === "drawings" ? figureRows : []),
    ]);
}
