"""One valid request for every route, for the tests that cover the whole API."""

from dataclasses import dataclass, field
from uuid import uuid4

from dev.samples.invention import SAMPLE_DESCRIPTION
from tests.support.accounts import build_drafting_input, build_run_request
from tests.support.attachments import build_drawing, upload_attachment
from tests.support.subscriptions import STANDARD_MONTHLY, build_report

CLAIMS_TEXT = "1. An arm comprising a hinge.\n2. The arm of claim 1, wherein the hinge has a pin."


@dataclass(frozen=True)
class Example:
    method: str
    path: str
    body: dict | None = None
    query: dict = field(default_factory=dict)

    def send_request(self, client, ids, **options):
        options = {"json": self.body, "params": self.query} | options
        return client.request(self.method, self.path.format(**ids), **options)


async def create_resources(account):
    """Return the values of the path parameters for one resource of each kind."""
    run = await account.run_tool(build_drafting_input(claimCount=3))
    attachment = await upload_attachment(account, run["projectId"], build_drawing(), "Hinge.png")
    return {
        "project_id": run["projectId"],
        "run_id": run["id"],
        "document_id": run["documentId"],
        "attachment_id": attachment["id"],
        "number": 0,
    }


def list_run_examples(ids):
    tool_inputs = [
        build_drafting_input(claimCount=1, direction="A sliding sleeve."),
        {
            "tool": "discovery",
            "problemStatement": SAMPLE_DESCRIPTION,
            "contradiction": {"improving": 14, "worsening": 1},
        },
        {"tool": "strategy", "description": SAMPLE_DESCRIPTION, "jurisdictions": ["US"]},
        {"tool": "mock_exam", "draftText": CLAIMS_TEXT, "office": "US"},
        {"tool": "fto", "productDescription": SAMPLE_DESCRIPTION, "knownPatents": CLAIMS_TEXT},
        {"tool": "translation", "sourceText": "ヒンジを備えるアーム。", "sourceLanguage": "ja"},
    ]
    return [
        Example("POST", "/runs", build_run_request(ids["project_id"], tool_input))
        for tool_input in tool_inputs
    ]


def list_document_examples():
    path = "/documents/{document_id}"
    claim_ids = {"baseClaimIds": ["claim-1", "claim-2", "claim-3"]}
    replacement = {"term": "sleeve", "replacement": "collar"}
    operations = [
        {"type": "set_text", "blockId": "title", "baseText": "Old", "text": "New"},
        {
            "type": "insert_paragraph",
            "blockId": str(uuid4()),
            "afterId": "paragraph-1",
            "text": "A pin.",
        },
        {"type": "replace_term", **replacement},
        {"type": "restore_revision", "revisionNumber": 0},
    ]
    rewrite = {
        "id": str(uuid4()),
        "blockId": "claim-2",
        "action": "instruction",
        "instruction": "Shorten it.",
    }
    return [
        Example("GET", path),
        *(
            Example(
                "PATCH", path, {"requestId": str(uuid4()), **claim_ids, "operations": [operation]}
            )
            for operation in operations
        ),
        Example("POST", f"{path}/term-matches", replacement),
        Example(
            "POST", f"{path}/conflict-preview", {"blockId": "title", "text": "Arm", **claim_ids}
        ),
        Example("POST", f"{path}/rewrites", rewrite),
        Example("GET", f"{path}/revisions"),
        Example("GET", path + "/revisions/{number}/changes"),
    ]


def list_public_examples():
    return [
        Example("GET", "/health"),
        Example("GET", "/client-config"),
        Example("GET", "/triz-parameters", query={"language": "en"}),
        Example("POST", "/auth/code/request", {"email": "new@example.com", "language": "en"}),
        Example("POST", "/auth/code/verify", {"email": "new@example.com", "code": "123456"}),
        Example("POST", "/auth/social", {"provider": "google", "idToken": "fake:new@gmail.com"}),
    ]


def list_protected_examples(ids):
    """Deletions come last, so that the requests before them find their resources."""
    return [
        Example("GET", "/me"),
        Example("PATCH", "/me", {"language": "en"}),
        Example("GET", "/credits", query={"cursor": ""}),
        Example("GET", "/subscription"),
        Example("POST", "/subscription/purchases", build_report(STANDARD_MONTHLY)),
        Example("GET", "/projects", query={"search": "arm", "cursor": ""}),
        Example("POST", "/projects", {"title": "Arm", "description": "A hinge."}),
        Example("GET", "/projects/{project_id}"),
        Example("PATCH", "/projects/{project_id}", {"title": "Arm", "description": "A hinge."}),
        Example("GET", "/projects/{project_id}/runs", query={"tool": "drafting", "cursor": ""}),
        Example("GET", "/projects/{project_id}/attachments"),
        Example("POST", "/projects/{project_id}/attachments"),
        Example("GET", "/attachments/{attachment_id}"),
        Example("GET", "/attachments/{attachment_id}/preview"),
        Example("GET", "/attachments/{attachment_id}/text"),
        Example(
            "PATCH", "/attachments/{attachment_id}", {"extractedText": "Pin", "isDrawing": True}
        ),
        Example("POST", "/attachments/{attachment_id}/retry", {"language": "en"}),
        Example("POST", "/draft-checks", {"text": CLAIMS_TEXT, "language": "en", "office": "US"}),
        Example("POST", "/draft-checks", {"draftRunId": ids["run_id"]}),
        Example("GET", "/runs/{run_id}"),
        Example("GET", "/runs/{run_id}/export", query={"format": "docx", "part": "all"}),
        Example("GET", "/runs/{run_id}/text", query={"part": "claims"}),
        *list_run_examples(ids),
        *list_document_examples(),
        Example("DELETE", "/attachments/{attachment_id}"),
        Example("DELETE", "/runs/{run_id}"),
        Example("DELETE", "/projects/{project_id}"),
        Example("DELETE", "/me"),
        Example("POST", "/auth/sign-out"),
    ]
