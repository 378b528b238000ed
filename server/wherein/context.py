"""The settings and services that an entry point hands to the application."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.database import SessionFactory
from wherein.core.settings import Settings
from wherein.integrations.file_storage import FileStorage
from wherein.integrations.language_model import LanguageModel
from wherein.integrations.mailer import Mailer
from wherein.integrations.text_recognizer import TextRecognizer


@dataclass(frozen=True)
class Services:
    language_model: LanguageModel
    mailer: Mailer
    file_storage: FileStorage
    text_recognizer: TextRecognizer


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
