"""A signed-in API client with factories for the resources that tests arrange."""

from dataclasses import dataclass
from uuid import uuid4

import httpx

from dev.samples.invention import SAMPLE_DESCRIPTION, SAMPLE_FIELD_OF_ART, SAMPLE_TITLE
from wherein.tools.costs import TOOL_COSTS


def build_drafting_input(**overrides):
    return {
        "tool": "drafting",
        "description": SAMPLE_DESCRIPTION,
        "fieldOfArt": SAMPLE_FIELD_OF_ART,
        "claimCount": 12,
    } | overrides


def build_run_request(project_id, tool_input=None, **overrides):
    tool_input = tool_input or build_drafting_input()
    return {
        "id": str(uuid4()),
        "projectId": project_id,
        "outputLanguage": "en",
        "attachmentIds": [],
        "expectedCost": TOOL_COSTS[tool_input["tool"]],
        "input": tool_input,
    } | overrides


def read_json(response):
    assert response.is_success, response.text
    return response.json()


@dataclass
class Account:
    client: httpx.AsyncClient
    id: str
    email: str

    async def get_json(self, path, **params):
        return read_json(await self.client.get(path, params=params))

    async def get_balance(self):
        return (await self.get_json("/credits"))["balance"]

    async def grant_credits(self, amount, granted_at=None):
        body = {"email": self.email, "amount": amount}
        if granted_at:
            body["grantedAt"] = granted_at.isoformat()
        (await self.client.post("/dev/credits", json=body)).raise_for_status()

    async def create_project(self, title=SAMPLE_TITLE, description=""):
        body = {"title": title, "description": description}
        return read_json(await self.client.post("/projects", json=body))

    async def run_tool(self, tool_input=None, project_id=None, **overrides):
        """Grant the run's cost, execute it (a draft by default) and return the finished run."""
        project_id = project_id or (await self.create_project())["id"]
        request = build_run_request(project_id, tool_input, **overrides)
        await self.grant_credits(request["expectedCost"])
        read_json(await self.client.post("/runs", json=request))
        return await self.get_json(f"/runs/{request['id']}")


async def request_code(client, email, language="en"):
    response = await client.post("/auth/code/request", json={"email": email, "language": language})
    response.raise_for_status()
    return read_json(await client.get("/dev/sign-in-code", params={"email": email}))["code"]


async def sign_in(client, email):
    code = await request_code(client, email)
    body = read_json(await client.post("/auth/code/verify", json={"email": email, "code": code}))
    client.headers["Authorization"] = f"Bearer {body['token']}"
    return Account(client, body["user"]["id"], body["user"]["email"])
