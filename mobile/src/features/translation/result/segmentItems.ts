import type { Schemas } from "@/core/api";
import type { TranslationDocument } from "@/core/api/documents";

export type SegmentFinding = Schemas["SegmentFinding"];

export interface SegmentItem {
  segment: Schemas["Segment"];
  findings: SegmentFinding[];
  dismissedFindings: SegmentFinding[];
}

export function listSegmentItems(document: TranslationDocument): SegmentItem[] {
  const items = new Map<string, SegmentItem>(
    document.body.segments.map((segment) => [
      segment.id,
      { segment, findings: [], dismissedFindings: [] },
    ]),
  );
  for (const group of ["findings", "dismissedFindings"] as const) {
    for (const finding of document[group]) items.get(finding.blockId)?.[group].push(finding);
  }
  return [...items.values()];
}

export function isMarked({ findings, dismissedFindings }: SegmentItem): boolean {
  return findings.length + dismissedFindings.length > 0;
}
