import type { Schemas } from "@/core/api";

/** Deeper claims are not indented further, or their text would not fit a phone. */
export const MAX_INDENT_LEVEL = 3;

/** A claim's number is its position in the list, from 1. */
type ClaimLink = Pick<Schemas["ClaimAnalysis"], "id" | "number" | "parentNumbers">;

export interface ClaimNode extends ClaimLink {
  /**
   * One entry per ancestor, from the root: whether that ancestor has another child below this
   * claim, so that its connector line continues. The length is the claim's depth.
   */
  ancestorLines: boolean[];
  descendantCount: number;
  isCollapsed: boolean;
}

/**
 * The lowest earlier claim that `claim` cites. Missing, forward and self references are ignored,
 * so the tree has no cycle, and a claim with only such references is a root.
 */
function findParent(claims: ClaimLink[], claim: ClaimLink): ClaimLink | undefined {
  return claims.find(({ number }) => number < claim.number && claim.parentNumbers.includes(number));
}

/** The visible claims in depth-first order. Each appears once, whatever it cites. */
export function flattenClaimTree(claims: ClaimLink[], collapsedIds: string[]): ClaimNode[] {
  const parents = claims.map((claim) => findParent(claims, claim));
  const listChildren = (parent?: ClaimLink): ClaimLink[] =>
    claims.filter((_claim, index) => parents[index] === parent);
  const countDescendants = (claim: ClaimLink): number =>
    listChildren(claim).reduce((count, child) => count + 1 + countDescendants(child), 0);

  function flattenSubtree(claim: ClaimLink, ancestorLines: boolean[]): ClaimNode[] {
    const descendantCount = countDescendants(claim);
    const isCollapsed = descendantCount > 0 && collapsedIds.includes(claim.id);
    const children = isCollapsed ? [] : listChildren(claim);
    return [
      { ...claim, ancestorLines, descendantCount, isCollapsed },
      ...children.flatMap((child) =>
        flattenSubtree(child, [...ancestorLines, child !== children.at(-1)]),
      ),
    ];
  }

  return listChildren().flatMap((root) => flattenSubtree(root, []));
}

/** The claims that must be expanded for `blockId` to be visible. Empty unless it is a claim. */
export function listAncestorIds(claims: ClaimLink[], blockId: string): string[] {
  const claim = claims.find(({ id }) => id === blockId);
  const parent = claim && findParent(claims, claim);
  return parent ? [parent.id, ...listAncestorIds(claims, parent.id)] : [];
}
