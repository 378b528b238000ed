"""Periodic jobs that finish what a terminated API process left incomplete."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.extraction.failures import ExtractionFailure
from wherein.integrations.file_storage import FileStorage
from wherein.models.attachments import Attachment, AttachmentStatus, StoredFile

# A file has no attachment while its upload is between writing it and committing the row.
UPLOAD_GRACE_PERIOD = timedelta(minutes=5)
BATCH_SIZE = 500


async def fail_stuck_extractions(session: AsyncSession, now: datetime) -> None:
    stuck_ids = (
        select(Attachment.id)
        .where(Attachment.lease_expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    await session.execute(
        update(Attachment)
        .where(Attachment.id.in_(stuck_ids))
        .values(
            status=AttachmentStatus.FAILED,
            failure_code=ExtractionFailure.EXTRACTION_INTERRUPTED,
            lease_expires_at=None,
        )
    )
    await session.commit()


async def delete_orphaned_files(
    file_storage: FileStorage, session: AsyncSession, now: datetime
) -> None:
    query = (
        select(StoredFile.key)
        .where(StoredFile.attachment_id.is_(None))
        .where(StoredFile.created_at <= now - UPLOAD_GRACE_PERIOD)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    keys = list(await session.scalars(query))
    if keys:
        await file_storage.delete_files(keys)
        await session.execute(delete(StoredFile).where(StoredFile.key.in_(keys)))
        await session.commit()
