from enum import StrEnum

from wherein.core.schema import Schema


class ExportFormat(StrEnum):
    TXT = "txt"
    DOCX = "docx"


class ExportPart(StrEnum):
    """Only a draft has parts other than `all`."""

    ALL = "all"
    CLAIMS = "claims"
    DESCRIPTION = "description"
    COUNSEL_NOTE = "counsel_note"


class DraftTextPart(StrEnum):
    CLAIMS = "claims"
    DESCRIPTION = "description"


class DraftText(Schema):
    text: str
