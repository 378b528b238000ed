"""An API client that edits one document from the copy that it last saw, as a phone does."""

from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from sqlalchemy import update

from tests.support.accounts import Account, build_drafting_input, read_json
from wherein.documents.access import parse_body
from wherein.models.documents import Document
from wherein.patent.editing.blocks import get_block, list_claim_ids

DISCLOSURE = "The arm has a boom, a sleeve, a spring and a pin, and it locks without tools."


@dataclass
class Device:
    account: Account
    document: dict

    @property
    def path(self):
        return f"/documents/{self.document['id']}"

    @property
    def body(self):
        return parse_body(self.document["body"])

    def clone(self):
        return replace(self)

    def get_text(self, block_id):
        return get_block(self.body, block_id).text

    def list_findings(self, code):
        return [item for item in self.document["analysis"]["findings"] if item["code"] == code]

    def build_update(self, *operations):
        return {
            "requestId": str(uuid4()),
            "baseClaimIds": list_claim_ids(self.body),
            "operations": operations,
        }

    def build_set_text(self, block_id, text):
        base_text = self.get_text(block_id)
        return {"type": "set_text", "blockId": block_id, "baseText": base_text, "text": text}

    def build_delete(self, block_id, **fields):
        return {"type": "delete", "blockId": block_id, "baseText": self.get_text(block_id)} | fields

    async def reload_document(self):
        self.document = await self.account.get_json(self.path)

    async def send_update(self, body):
        response = await self.account.client.patch(self.path, json=body)
        if response.is_success:
            self.document = response.json()
        return response

    async def send_operations(self, *operations):
        return await self.send_update(self.build_update(*operations))

    async def apply_operations(self, *operations):
        """Return the request ID."""
        body = self.build_update(*operations)
        read_json(await self.send_update(body))
        return body["requestId"]

    async def set_text(self, block_id, text):
        return await self.apply_operations(self.build_set_text(block_id, text))

    async def delete_block(self, block_id, **fields):
        return await self.apply_operations(self.build_delete(block_id, **fields))

    async def post_json(self, route, **body):
        return await self.account.client.post(f"{self.path}/{route}", json=body)

    async def request_rewrite(self, block_id="c3", action="narrow", **fields):
        body = {"id": str(uuid4()), "blockId": block_id, "action": action} | fields
        return await self.post_json("rewrites", **body)

    async def list_revisions(self):
        return (await self.account.get_json(f"{self.path}/revisions"))["items"]


async def open_document(account, session, body):
    """Complete a run, and replace its document's body with `body`."""
    document_id = (await account.run_tool(build_drafting_input(claimCount=1)))["documentId"]
    values = {"body": body.model_dump(mode="json"), "disclosure": DISCLOSURE}
    await session.execute(update(Document).where(Document.id == UUID(document_id)).values(values))
    await session.commit()
    return Device(account, await account.get_json(f"/documents/{document_id}"))


def read_error(response):
    return response.status_code, response.json()["code"]
