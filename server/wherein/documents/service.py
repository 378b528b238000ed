"""Reads a document, and previews edits without applying them."""

import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wherein.documents.access import load_document, parse_body, require_draft
from wherein.documents.operation_schemas import TermReplacement
from wherein.documents.responses import commit_and_respond
from wherein.documents.schemas import (
    ConflictPreview,
    ConflictQuery,
    DocumentResponse,
    TermMatchList,
)
from wherein.documents.size_limits import validate_block_length
from wherein.patent.draft import Block
from wherein.patent.editing.blocks import DocumentBody, index_blocks, list_claim_ids
from wherein.patent.editing.rebasing import Rebaser
from wherein.patent.editing.term_replacement import list_term_matches


async def get_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> DocumentResponse:
    return await commit_and_respond(session, await load_document(session, user_id, document_id))


async def read_body(session: AsyncSession, user_id: UUID, document_id: UUID) -> DocumentBody:
    """Return the body and release the connection."""
    document = await load_document(session, user_id, document_id)
    await session.commit()
    return parse_body(document.body)


async def preview_term_replacement(
    session: AsyncSession, user_id: UUID, document_id: UUID, query: TermReplacement
) -> TermMatchList:
    draft = require_draft(await read_body(session, user_id, document_id))
    matches = await asyncio.to_thread(list_term_matches, draft, query.term, query.replacement)
    return TermMatchList(items=matches)


def build_conflict_preview(body: DocumentBody, query: ConflictQuery) -> ConflictPreview:
    claim_ids = list_claim_ids(body)
    rebaser = Rebaser(body.language, query.base_claim_ids, claim_ids)
    edited = Block(id=query.block_id, text=query.text)
    current = index_blocks(body).get(query.block_id)
    return ConflictPreview(
        own_text=rebaser.rebase_text(edited),
        current_text=current.text if current else None,
        claim_ids=claim_ids,
        cites_deleted_claim=rebaser.cites_deleted_claim(edited),
    )


async def preview_conflict(
    session: AsyncSession, user_id: UUID, document_id: UUID, query: ConflictQuery
) -> ConflictPreview:
    validate_block_length(query.text)
    body = await read_body(session, user_id, document_id)
    return await asyncio.to_thread(build_conflict_preview, body, query)
