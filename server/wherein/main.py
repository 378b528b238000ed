"""Production entry: `uvicorn wherein.main:app`."""

from fastapi import FastAPI

from wherein.app import create_app
from wherein.context import Services
from wherein.core.logging import configure_logging
from wherein.core.settings import Settings, load_settings
from wherein.integrations.chat_completions import ChatCompletionsModel, ChatCompletionsSettings
from wherein.integrations.file_storage import FileStorage
from wherein.integrations.identity import GoogleIdentitySettings, GoogleIdentityVerifier
from wherein.integrations.mailer import SmtpMailer, SmtpSettings
from wherein.integrations.stores.verifiers import create_purchase_verifiers
from wherein.integrations.tesseract.recognizer import TesseractRecognizer, list_missing_models


def create_text_recognizer() -> TesseractRecognizer:
    if missing_models := list_missing_models():
        raise SystemExit(f"Install Tesseract with these models: {', '.join(missing_models)}.")
    return TesseractRecognizer()


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(Settings)
    services = Services(
        language_model=ChatCompletionsModel(load_settings(ChatCompletionsSettings)),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        file_storage=FileStorage(settings.storage_directory),
        text_recognizer=create_text_recognizer(),
        identity_verifier=GoogleIdentityVerifier(load_settings(GoogleIdentitySettings)),
        purchase_verifiers=create_purchase_verifiers(),
    )
    return create_app(settings, services)


app = create_production_app()
