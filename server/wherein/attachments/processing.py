"""Runs an extraction in the background. No database connection is held while it works."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import update

from wherein.attachments.text_extraction import extract_text
from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.extraction.failures import ExtractionError, ExtractionFailure
from wherein.models.attachments import Attachment, AttachmentStatus
from wherein.patent.languages import Language

logger = logging.getLogger(__name__)

# Includes the time that the pages of a scan wait for a worker.
EXTRACTION_TIMEOUT_SECONDS = 900
LEASE_DURATION = timedelta(seconds=45)
LEASE_RENEWAL_SECONDS = 5

ColumnValues = dict[str, object]


def start_attempt(attachment: Attachment, language: Language) -> None:
    attachment.language = language
    attachment.status = AttachmentStatus.PROCESSING
    attachment.failure_code = None
    attachment.attempt_number += 1
    attachment.lease_expires_at = get_current_time() + LEASE_DURATION


async def update_attempt(context: AppContext, attachment: Attachment, values: ColumnValues) -> bool:
    """Return False when the attachment was deleted, or the attempt was failed or replaced."""
    async with context.create_session() as session:
        updated_id = await session.scalar(
            update(Attachment)
            .where(
                Attachment.id == attachment.id,
                Attachment.attempt_number == attachment.attempt_number,
                Attachment.status == AttachmentStatus.PROCESSING,
            )
            .values(values)
            .returning(Attachment.id)
        )
        await session.commit()
    return updated_id is not None


async def compute_outcome(context: AppContext, attachment: Attachment) -> ColumnValues:
    path = context.services.file_storage.get_path(attachment.storage_key)
    recognizer = context.services.text_recognizer
    try:
        async with asyncio.timeout(EXTRACTION_TIMEOUT_SECONDS):
            extraction = await extract_text(path, attachment.kind, attachment.language, recognizer)
        return {
            "status": AttachmentStatus.READY,
            "extracted_text": extraction.text,
            "character_count": len(extraction.text),
            "is_drawing": extraction.is_drawing,
            "preview": extraction.preview or Attachment.preview,
        }
    except TimeoutError:
        logger.warning("Extraction of attachment %s reached its timeout", attachment.id)
        code = ExtractionFailure.EXTRACTION_TIMEOUT
    except ExtractionError as error:
        logger.info("Attachment %s failed with %s: %s", attachment.id, error.code, error.message)
        code = error.code
    except Exception:
        logger.exception("Extraction of attachment %s failed unexpectedly", attachment.id)
        code = ExtractionFailure.EXTRACTION_INTERRUPTED
    return {"status": AttachmentStatus.FAILED, "failure_code": code}


async def process_attachment(context: AppContext, attachment: Attachment) -> None:
    task = asyncio.create_task(compute_outcome(context, attachment))
    try:
        while not task.done():
            lease: ColumnValues = {"lease_expires_at": get_current_time() + LEASE_DURATION}
            if not await update_attempt(context, attachment, lease):
                return
            await asyncio.wait([task], timeout=LEASE_RENEWAL_SECONDS)
        await update_attempt(context, attachment, task.result() | {"lease_expires_at": None})
    finally:
        # Stops the workers of an attachment that was discarded.
        task.cancel()
