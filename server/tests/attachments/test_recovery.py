from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from wherein.attachments.processing import process_attachment, start_attempt
from wherein.core.clock import get_current_time
from wherein.jobs import run_jobs
from wherein.models.attachments import Attachment
from wherein.patent.languages import Language


async def run_jobs_after(context, **delay):
    await run_jobs(context, get_current_time() + timedelta(**delay))


@pytest.fixture
async def abandoned_attempt(session, attachment_path):
    """An attachment whose API process terminated during extraction."""
    attachment = await session.scalar(select(Attachment))
    start_attempt(attachment, Language.EN)
    await session.commit()
    return attachment


@pytest.fixture
async def orphaned_file(session, attachment_path):
    await session.execute(delete(Attachment))
    await session.commit()


@pytest.mark.usefixtures("abandoned_attempt")
@pytest.mark.parametrize(
    ("seconds", "expected"), [(0, ("processing", None)), (60, ("failed", "extraction_interrupted"))]
)
async def test_extraction_fails_once_its_lease_expires(
    account, context, attachment_path, seconds, expected
):
    await run_jobs_after(context, seconds=seconds)

    attachment = await account.get_json(f"{attachment_path}/text")
    assert (attachment["status"], attachment["failureCode"]) == expected


@pytest.mark.usefixtures("abandoned_attempt")
async def test_correction_during_extraction_is_refused(account, attachment_path):
    response = await account.client.patch(attachment_path, json={"extractedText": "Edited"})

    assert (response.status_code, response.json()["code"]) == (409, "attachment_not_ready")


async def test_late_result_does_not_replace_a_correction(
    account, context, attachment_path, abandoned_attempt
):
    await run_jobs_after(context, seconds=60)
    await account.client.post(f"{attachment_path}/retry")
    await account.client.patch(attachment_path, json={"extractedText": "Edited"})

    await process_attachment(context, abandoned_attempt)

    assert (await account.get_json(f"{attachment_path}/text"))["extractedText"] == "Edited"


@pytest.mark.usefixtures("orphaned_file")
@pytest.mark.parametrize(("minutes", "expected"), [(0, 1), (6, 0)])
async def test_file_without_a_row_is_deleted_after_the_upload_grace_period(
    context, count_stored_files, minutes, expected
):
    await run_jobs_after(context, minutes=minutes)

    assert count_stored_files() == expected


@pytest.mark.usefixtures("attachment_path")
async def test_file_of_an_attachment_is_kept(context, count_stored_files):
    await run_jobs_after(context, days=30)

    assert count_stored_files() == 1
