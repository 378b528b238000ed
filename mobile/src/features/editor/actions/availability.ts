/** Why a block cannot be moved or deleted, in the user's words. */
import type { Schemas } from "@/core/api";
import type { DraftDocument } from "@/core/api/documents";
import { i18n } from "@/core/i18n";

export function findClaimActions(
  document: DraftDocument,
  blockId: string,
): Schemas["ClaimActions"] | undefined {
  return document.claimActions.find(({ id }) => id === blockId);
}

function getParagraphRestriction({ body }: DraftDocument, blockId: string): string | undefined {
  const isOnlyParagraph = body.sections.some(
    ({ paragraphs }) => paragraphs.length === 1 && paragraphs[0]?.id === blockId,
  );
  return isOnlyParagraph ? i18n.t("editor.errors.last_paragraph") : undefined;
}

export function getMoveRestriction(document: DraftDocument, blockId: string): string | undefined {
  const actions = findClaimActions(document, blockId);
  if (!actions) return getParagraphRestriction(document, blockId);
  return actions.moveNumbers.length === 0 ? i18n.t("editor.errors.claim_before_parent") : undefined;
}

export function getDeleteRestriction(document: DraftDocument, blockId: string): string | undefined {
  const actions = findClaimActions(document, blockId);
  if (!actions) return getParagraphRestriction(document, blockId);
  const deletesAllClaims = actions.dependentNumbers.length + 1 === document.body.claims.length;
  return deletesAllClaims ? i18n.t("editor.errors.last_claim") : undefined;
}
