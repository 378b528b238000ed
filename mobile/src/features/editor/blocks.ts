/** Finds and names the blocks of a document. */
import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import { i18n } from "@/core/i18n";

export type BlockKind = Schemas["BlockKind"];

export interface BlockDetails {
  id: string;
  kind: BlockKind;
  text: string;
  /** Such as "Claim 3". */
  label: string;
}

export function formatBlockLabel(kind: BlockKind, number: number | null = null): string {
  return i18n.t(`editor.blocks.${kind}`, {
    number: String(number).padStart(kind === "paragraph" ? 4 : 0, "0"),
  });
}

export function listClaimIds(document: Document): string[] {
  return document.kind === "draft" ? document.body.claims.map(({ id }) => id) : [];
}

export function listParagraphs(document: Document): Schemas["Block"][] {
  return document.kind === "draft"
    ? document.body.sections.flatMap(({ paragraphs }) => paragraphs)
    : [];
}

function findSegment({ segments }: Schemas["Translation"], id: string): BlockDetails | undefined {
  const index = segments.findIndex((segment) => segment.id === id);
  const segment = segments[index];
  if (!segment) return undefined;
  const { kind, number, text } = segment;
  const isNumbered = kind !== "heading" && number !== null;
  const label = isNumbered
    ? formatBlockLabel(kind, number)
    : formatBlockLabel("segment", index + 1);
  return { id, kind: "segment", text, label };
}

export function findBlock(document: Document, id: string): BlockDetails | undefined {
  if (document.kind === "translation") return findSegment(document.body, id);
  const { title, abstract, claims } = document.body;
  const groups = [
    ["title", [title]],
    ["abstract", [abstract]],
    ["claim", claims],
    ["paragraph", listParagraphs(document)],
  ] as const;
  for (const [kind, blocks] of groups) {
    const index = blocks.findIndex((block) => block.id === id);
    const text = blocks[index]?.text;
    if (text !== undefined) return { id, kind, text, label: formatBlockLabel(kind, index + 1) };
  }
  return undefined;
}

export function getBlockLabel(document: Document, blockId: string): string {
  return findBlock(document, blockId)?.label ?? i18n.t("editor.blocks.deleted");
}

/** Abbreviates runs of ascending numbers: "2, 5–7". */
export function formatNumberRanges(numbers: number[]): string {
  const rangeStarts = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const rangeEnds = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  return rangeStarts
    .map((start, index) => (start === rangeEnds[index] ? start : `${start}–${rangeEnds[index]}`))
    .join(i18n.t("common.listSeparator"));
}
