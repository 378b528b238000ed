from dataclasses import replace

import pytest

from tests.support.subscriptions import ScriptedStore, Subscriber
from wherein.models.subscriptions import Store


@pytest.fixture
def store(tmp_path):
    return ScriptedStore(tmp_path)


@pytest.fixture
def services(services, store):
    return replace(services, purchase_verifiers={Store.APP_STORE: store})


@pytest.fixture
def subscriber(context, account, store):
    return Subscriber(context, account, store)
