import type { Account, Schemas } from "./account";
import { editDraft, getDraft } from "./drafts";

/** A finished draft, with its app paths. It names claims by ID, which survives renumbering. */
export class RemoteDraft {
  readonly runPath: string;
  readonly path: string;

  constructor(
    private readonly account: Account,
    private readonly run: Schemas["RunResponse"],
  ) {
    this.runPath = `/runs/${run.id}`;
    this.path = `/documents/${run.documentId}`;
  }

  async getBody(): Promise<Schemas["Draft"]> {
    return (await getDraft(this.account, this.run)).body;
  }

  async getClaimText(claimId: string): Promise<string> {
    return (await this.getBody()).claims.find(({ id }) => id === claimId)?.text ?? "";
  }

  async setClaimText(blockId: string, text: string): Promise<void> {
    const baseText = await this.getClaimText(blockId);
    await editDraft(this.account, this.run, () => [{ type: "set_text", blockId, baseText, text }]);
  }

  async deleteClaim(blockId: string): Promise<void> {
    const baseText = await this.getClaimText(blockId);
    await editDraft(this.account, this.run, () => [
      { type: "delete", blockId, baseText, dependents: "reparent" },
    ]);
  }
}
