/** Joins a draft's body with its analysis, and assigns each block to a tab. */
import type { Schemas } from "@/core/api";
import type { DraftDocument, Finding } from "@/core/api/documents";
import { i18n } from "@/core/i18n";
import { getBlockLabel } from "@/features/editor";

export const DRAFT_TABS = ["claims", "background", "description", "checks"] as const;

export type DraftTab = (typeof DRAFT_TABS)[number];
export type Block = Schemas["Block"];

type SectionKind = Schemas["SectionKind"] | "abstract";

interface OutlineSection {
  /** The row key of the heading. A block ID has no colon, so the two cannot collide. */
  key: string;
  kind: SectionKind;
  heading: string;
  tab: DraftTab;
  paragraphs: Block[];
}

function buildSection(
  kind: SectionKind,
  heading: string,
  paragraphs: Block[] = [],
): OutlineSection {
  const tab = kind === "drawings" || kind === "detailed_description" ? "description" : "background";
  return { key: `section:${kind}`, kind, heading, tab, paragraphs };
}

/** The abstract, and then the sections in the office's order. */
export function listSections({ body, analysis }: DraftDocument): OutlineSection[] {
  return [
    buildSection("abstract", i18n.t("drafting.sections.abstract"), [body.abstract]),
    ...analysis.sections.map(({ kind, heading }, index) =>
      buildSection(kind, heading, body.sections[index]?.paragraphs),
    ),
  ];
}

/** For the Checks tab, the blocks that have a finding. */
export function listTabBlocks(document: DraftDocument, tab: DraftTab): Block[] {
  if (tab === "claims") return document.body.claims;
  if (tab === "checks") {
    const findingsByBlock = groupFindingsByBlock(document);
    const paragraphs = listSections(document).flatMap((section) => section.paragraphs);
    return [...document.body.claims, ...paragraphs].filter(({ id }) => findingsByBlock.has(id));
  }
  return listSections(document).flatMap((section) =>
    section.tab === tab ? section.paragraphs : [],
  );
}

/** The tab of a block ID or a section key. Undefined for the title, which every tab shows. */
export function findTab(document: DraftDocument, rowKey: string): DraftTab | undefined {
  const section = listSections(document).find(({ key }) => key === rowKey);
  const hasBlock = (tab: DraftTab): boolean =>
    tab !== "checks" && listTabBlocks(document, tab).some(({ id }) => id === rowKey);
  return section?.tab ?? DRAFT_TABS.find(hasBlock);
}

/** "[0016]" for a paragraph, and otherwise "Claim 3", "Title" or "Abstract". */
export function getShortLabel(document: DraftDocument, blockId: string): string {
  const paragraph = document.analysis.paragraphs.find(({ id }) => id === blockId);
  return paragraph?.label ?? getBlockLabel(document, blockId);
}

export function groupFindingsByBlock({ analysis }: DraftDocument): Map<string, Finding[]> {
  const findingsByBlock = new Map<string, Finding[]>();
  for (const finding of analysis.findings) {
    const findings = findingsByBlock.get(finding.blockId) ?? [];
    findings.push(finding);
    findingsByBlock.set(finding.blockId, findings);
  }
  return findingsByBlock;
}
