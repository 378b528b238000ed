from dataclasses import replace
from functools import partial

import pytest

from dev.text_recognizer import FixedTextRecognizer
from tests.support.attachments import post_attachment, upload_attachment


@pytest.fixture
def services(services):
    return replace(services, text_recognizer=FixedTextRecognizer())


@pytest.fixture
async def project_id(account):
    return (await account.create_project())["id"]


@pytest.fixture
def post_file(account, project_id):
    return partial(post_attachment, account, project_id)


@pytest.fixture
def upload_file(account, project_id):
    return partial(upload_attachment, account, project_id)


@pytest.fixture
async def attachment_path(upload_file):
    return f"/attachments/{(await upload_file(b'A hinge.'))['id']}"


@pytest.fixture
def count_stored_files(settings):
    return lambda: len(list(settings.storage_directory.iterdir()))
