import { router } from "expo-router";

import type { Run, Tool, ToolInput } from "@/core/api/runs";
import type { Language } from "@/core/i18n";
import { routes } from "@/core/navigation";

interface Prefill<Name extends Tool = Tool> {
  /** Names the source. A form keeps typed text per key, so a prefill overwrites no other form. */
  key: string;
  input: Partial<ToolInput<Name>>;
  attachmentIds?: string[];
  outputLanguage?: Language;
}

// A prefill can be 50,000 characters, too much for a route parameter.
let latestPrefill: Prefill | undefined;

export function openToolForm<Name extends Tool>(
  tool: Name,
  projectId?: string,
  prefill?: Prefill<Name>,
): void {
  latestPrefill = prefill as Prefill | undefined;
  router.push({ pathname: routes.toolForm(tool), params: { projectId, prefillKey: prefill?.key } });
}

export function openRerunForm({
  id,
  tool,
  projectId,
  input,
  attachmentIds,
  outputLanguage,
}: Run): void {
  openToolForm(tool, projectId, { key: id, input, attachmentIds, outputLanguage });
}

export function getPrefill<Name extends Tool>(key: string | undefined): Prefill<Name> | undefined {
  return latestPrefill?.key === key ? (latestPrefill as Prefill<Name> | undefined) : undefined;
}
