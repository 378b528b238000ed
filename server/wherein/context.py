"""The settings and services that an entry point hands to the application."""

from collections.abc import AsyncIterator, Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.database import SessionFactory
from wherein.core.settings import Settings
from wherein.integrations.file_storage import FileStorage
from wherein.integrations.identity import IdentityVerifier
from wherein.integrations.language_model import LanguageModel
from wherein.integrations.mailer import Mailer
from wherein.integrations.stores.purchases import PurchaseVerifier
from wherein.integrations.text_recognizer import TextRecognizer
from wherein.models.subscriptions import Store


@dataclass(frozen=True)
class Services:
    language_model: LanguageModel
    mailer: Mailer
    file_storage: FileStorage
    text_recognizer: TextRecognizer
    identity_verifier: IdentityVerifier
    # Contains only the configured stores.
    purchase_verifiers: Mapping[Store, PurchaseVerifier]


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    create_session: SessionFactory


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as session:
        yield session


# Function scope releases the connection before background tasks start.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
