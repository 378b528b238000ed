"""Publishes the 39 TRIZ parameters for the Discovery form's pickers."""

from fastapi import APIRouter

from wherein.core.schema import Schema
from wherein.patent.languages import Language
from wherein.tools.discovery.localization import LOCALES
from wherein.tools.discovery.schemas import TrizEntry

router = APIRouter(tags=["configuration"])


class TrizParameterList(Schema):
    items: list[TrizEntry]


@router.get("/triz-parameters")
async def list_triz_parameters(language: Language) -> TrizParameterList:
    return TrizParameterList(items=LOCALES[language].parameters)
