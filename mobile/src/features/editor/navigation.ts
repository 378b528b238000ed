import { router } from "expo-router";

import type { Schemas } from "@/core/api";
import { routes } from "@/core/navigation";

/** Without `selection`, the caret starts at the end of the text. */
export function openEditor(
  documentId: string,
  blockId: string,
  selection?: Schemas["TextRange"],
): void {
  const query = selection ? `?start=${selection.start}&end=${selection.end}` : "";
  router.push(routes.editor(documentId, blockId) + query);
}
