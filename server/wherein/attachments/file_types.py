"""Decides the type of an upload by its content. Its name and declared type are not trusted."""

import codecs
import re

from wherein.core.errors import ApiError
from wherein.models.attachments import AttachmentKind

MEDIA_TYPES = {
    AttachmentKind.PDF: "application/pdf",
    AttachmentKind.DOCX: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    AttachmentKind.TXT: "text/plain",
}

JPEG_SIGNATURE = rb"\xff\xd8\xff"
PNG_SIGNATURE = rb"\x89PNG"
HEIC_SIGNATURE = rb".{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)"
IMAGE_SIGNATURE = re.compile(b"|".join([JPEG_SIGNATURE, PNG_SIGNATURE, HEIC_SIGNATURE]), re.DOTALL)
# PDF readers accept up to 1,024 bytes before the header.
PDF_SIGNATURE = re.compile(rb"%PDF-|.{1,1024}%PDF-\d\.\d\s+[%\d]", re.DOTALL)
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
RTF_SIGNATURE = b"{\\rtf"
BYTE_ORDER_MARKS = (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE, codecs.BOM_UTF32_BE)
BINARY_BYTE = re.compile(rb"[\x00-\x08\x0e-\x19]")
MAX_BINARY_RATIO = 0.02
SAMPLE_BYTES = 8192


def is_plain_text(content: bytes) -> bool:
    sample = content[:SAMPLE_BYTES]
    binary_ratio = len(BINARY_BYTE.findall(sample)) / len(sample)
    return sample.startswith(BYTE_ORDER_MARKS) or binary_ratio <= MAX_BINARY_RATIO


def has_ole_stream(content: bytes, stream_name: str) -> bool:
    return content.startswith(OLE_SIGNATURE) and stream_name.encode("utf-16-le") in content


def detect_kind(content: bytes) -> AttachmentKind:
    if not content:
        raise ApiError(422, "file_empty", "file has 0 bytes")
    if IMAGE_SIGNATURE.match(content):
        return AttachmentKind.IMAGE
    # Entry names are searched as bytes, so that a truncated DOCX is reported as damaged.
    if content.startswith(ZIP_SIGNATURE) and b"word/" in content:
        return AttachmentKind.DOCX
    if PDF_SIGNATURE.match(content) and not content.startswith(ZIP_SIGNATURE):
        return AttachmentKind.PDF
    if has_ole_stream(content, "EncryptedPackage"):
        raise ApiError(422, "password_protected", "file is an encrypted Office document")
    if has_ole_stream(content, "WordDocument") or content.startswith(RTF_SIGNATURE):
        raise ApiError(415, "legacy_word_format", "file is DOC or RTF; only DOCX is supported")
    if is_plain_text(content):
        return AttachmentKind.TXT
    raise ApiError(415, "unsupported_file_type", "file must be JPEG, PNG, HEIC, PDF, DOCX or TXT")
