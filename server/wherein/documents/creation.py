from uuid import UUID

from wherein.models.documents import Document
from wherein.patent.draft import Draft
from wherein.patent.translation import Translation


def build_document(run_id: UUID, body: Draft | Translation, disclosure: str) -> Document:
    return Document(run_id=run_id, body=body.model_dump(mode="json"), disclosure=disclosure)
