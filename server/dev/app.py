"""Dev entry: the application with stand-ins for every external service."""

from functools import cache

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import routes
from dev.identity import FakeIdentityVerifier, LoopbackMiddleware
from dev.language_model import FakeLanguageModel
from dev.mailer import ConsoleMailer
from dev.settings import DevSettings
from dev.store import FakeStore
from dev.text_recognizer import FixedTextRecognizer
from wherein.app import create_app
from wherein.context import Services
from wherein.core.settings import load_settings
from wherein.integrations.chat_completions import ChatCompletionsModel, ChatCompletionsSettings
from wherein.integrations.file_storage import FileStorage
from wherein.integrations.identity import GoogleIdentitySettings, GoogleIdentityVerifier
from wherein.integrations.language_model import LanguageModel
from wherein.integrations.tesseract.recognizer import TesseractRecognizer, list_missing_models
from wherein.integrations.text_recognizer import TextRecognizer
from wherein.models.subscriptions import Store


def create_language_model(settings: DevSettings) -> LanguageModel:
    if settings.ai_base_url:
        return ChatCompletionsModel(load_settings(ChatCompletionsSettings))
    return FakeLanguageModel(settings.sample_latency_seconds)


@cache
def create_text_recognizer() -> TextRecognizer:
    if missing_models := list_missing_models():
        print(f"Tesseract lacks {', '.join(missing_models)}: images and scans get a fixed text.")
        return FixedTextRecognizer()
    return TesseractRecognizer()


def create_dev_services(settings: DevSettings) -> Services:
    google_verifier = GoogleIdentityVerifier(load_settings(GoogleIdentitySettings))
    return Services(
        language_model=create_language_model(settings),
        mailer=ConsoleMailer(),
        file_storage=FileStorage(settings.storage_directory),
        text_recognizer=create_text_recognizer(),
        identity_verifier=FakeIdentityVerifier(google_verifier),
        purchase_verifiers=dict.fromkeys(Store, FakeStore(settings.storage_directory)),
    )


def create_dev_app(settings: DevSettings, services: Services) -> FastAPI:
    app = create_app(settings, services)
    app.include_router(routes.router)
    app.add_middleware(LoopbackMiddleware)
    # Only the browser preview needs CORS; a phone sends no Origin header.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    return app
