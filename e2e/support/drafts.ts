import { randomUUID } from "node:crypto";

import type { Account, Schemas } from "./account";

type Run = Schemas["RunResponse"];
type DraftDocument = Schemas["DraftDocument"];
type Operation = Schemas["DocumentUpdate"]["operations"][number];

export function getDraft(account: Account, run: Run): Promise<DraftDocument> {
  return account.getJson(`/documents/${run.documentId}`);
}

/** Edits a run's draft through the API, as another device would. */
export async function editDraft(
  account: Account,
  run: Run,
  buildOperations: (document: DraftDocument) => Operation[],
): Promise<DraftDocument> {
  const document = await getDraft(account, run);
  const data = {
    requestId: randomUUID(),
    baseClaimIds: document.body.claims.map(({ id }) => id),
    operations: buildOperations(document),
  };
  return (await account.api.patch(`/documents/${document.id}`, { data })).json();
}

export function setClaimTexts(
  account: Account,
  run: Run,
  textByNumber: Record<number, string>,
): Promise<DraftDocument> {
  return editDraft(account, run, ({ body }) =>
    Object.entries(textByNumber).map(([number, text]) => {
      const claim = body.claims[Number(number) - 1];
      return { type: "set_text", blockId: claim.id, baseText: claim.text, text };
    }),
  );
}

export function appendParagraphs(
  account: Account,
  run: Run,
  texts: string[],
): Promise<DraftDocument> {
  return editDraft(account, run, () =>
    texts.map((text) => ({ type: "insert_paragraph", blockId: randomUUID(), text })),
  );
}

/** Repeats the detailed description's paragraphs that have no finding, up to `wordCount`. */
export async function extendDraft(
  account: Account,
  run: Run,
  wordCount: number,
): Promise<DraftDocument> {
  let document = await getDraft(account, run);
  const flaggedIds = document.analysis.findings.map(({ blockId }) => blockId);
  const paragraphs = document.body.sections.at(-1)?.paragraphs ?? [];
  const texts = paragraphs.filter(({ id }) => !flaggedIds.includes(id)).map(({ text }) => text);
  while (document.analysis.wordCount < wordCount) {
    document = await appendParagraphs(account, run, texts);
  }
  return document;
}
