import pytest

from tests.support.documents import open_document
from tests.support.drafts import build_draft


@pytest.fixture
async def phone(account, session):
    return await open_document(account, session, build_draft())


@pytest.fixture
def tablet(phone):
    return phone.clone()
