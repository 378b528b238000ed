import asyncio
import unicodedata
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from PIL import Image

from dev.samples.pdf import build_pdf
from dev.text_recognizer import FIXED_TEXT
from tests.support.attachments import build_drawing, draw_hinge, encode_image
from tests.support.files import build_docx, build_paragraph

MEGABYTE = 1024 * 1024
DOCX = build_docx(build_paragraph("A hinge."))


def build_ole_file(stream_name):
    return b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504) + stream_name.encode("utf-16-le")


def append_zip_entry(content, name, entry):
    output = BytesIO(content)
    with ZipFile(output, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, entry)
    return output.getvalue()


async def test_upload_responds_before_extraction(post_file):
    response = await post_file(b"A hinge.")

    assert (response.status_code, response.json()["status"]) == (201, "processing")


async def test_upload_is_listed_without_a_further_call(account, project_id, post_file):
    await post_file(b"A hinge.", "Notes.txt")

    [item] = (await account.get_json(f"/projects/{project_id}/attachments"))["items"]

    assert (item["filename"], item["status"]) == ("Notes.txt", "ready")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_pdf(["A hinge."]), ("pdf", "A hinge."), id="pdf"),
        pytest.param(DOCX, ("docx", "A hinge."), id="docx"),
        pytest.param(b"A hinge.\r\n", ("txt", "A hinge."), id="txt"),
        pytest.param(build_drawing(), ("image", FIXED_TEXT), id="png"),
    ],
)
async def test_type_is_decided_by_content(upload_file, content, expected):
    attachment = await upload_file(content, "Misnamed.doc")

    assert (attachment["kind"], attachment["extractedText"]) == expected


async def test_text_and_scanned_pages_keep_their_order(upload_file):
    attachment = await upload_file(build_pdf(["First."], [draw_hinge()], ["Third."]))

    assert attachment["extractedText"] == f"First.\n\n{FIXED_TEXT}\n\nThird."


async def test_heic_is_converted_to_jpeg(upload_file):
    attachment = await upload_file(encode_image(draw_hinge(), "HEIF"), "IMG_0042.HEIC")

    assert (attachment["filename"], attachment["mediaType"]) == ("IMG_0042.jpg", "image/jpeg")


async def test_character_count_is_in_code_points(upload_file):
    assert (await upload_file("𠮷田のドローン".encode()))["characterCount"] == 7


async def test_language_defaults_to_the_users(account, upload_file):
    await account.client.patch("/me", json={"language": "ko"})

    assert (await upload_file(b"A hinge."))["language"] == "ko"


async def test_unknown_language_is_refused(post_file):
    response = await post_file(b"A hinge.", language="de")

    assert (response.status_code, response.json()["params"]) == (422, {"field": "language"})


@pytest.mark.parametrize(
    ("filename", "expected"),
    [
        ("../../Notes.txt", "Notes.txt"),
        ("C:\\Users\\Kim\\Notes\r\n.txt", "Notes.txt"),
        (unicodedata.normalize("NFD", "명세서.txt"), "명세서.txt"),
    ],
)
async def test_filename_field_is_sanitized(account, project_id, filename, expected):
    response = await account.client.post(
        f"/projects/{project_id}/attachments",
        files={"file": ("temporary", b"A hinge.")},
        data={"filename": filename},
    )

    assert response.json()["filename"] == expected


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: b"", (422, "file_empty")),
        (lambda: b"a" * (20 * MEGABYTE + 1), (413, "file_too_large")),
        (lambda: b"a" * (21 * MEGABYTE), (413, "file_too_large")),
        (lambda: bytes(range(256)), (415, "unsupported_file_type")),
        (lambda: encode_image(draw_hinge(), "GIF"), (415, "unsupported_file_type")),
        (lambda: append_zip_entry(b"", "xl/workbook.xml", "<a/>"), (415, "unsupported_file_type")),
        (lambda: build_ole_file("WordDocument"), (415, "legacy_word_format")),
        (lambda: rb"{\rtf1\ansi A hinge.}", (415, "legacy_word_format")),
        (lambda: build_ole_file("EncryptedPackage"), (422, "password_protected")),
        (lambda: build_drawing()[:200], (422, "file_damaged")),
        (lambda: encode_image(Image.new("1", (10_001, 10_000))), (422, "image_too_large")),
    ],
)
async def test_refusal_names_its_cause(post_file, build_content, expected):
    response = await post_file(build_content())

    assert (response.status_code, response.json()["code"]) == expected


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: b" \r\n", ("no_text", None)),
        (lambda: build_pdf([]), ("no_text", None)),
        (lambda: DOCX[:-100], ("file_damaged", None)),
        (lambda: b"A hinge. " * 60_000, ("too_much_text", 500_000)),
        (lambda: append_zip_entry(DOCX, "a", bytes(200 * MEGABYTE)), ("unpacked_too_large", 200)),
    ],
)
async def test_failed_extraction_names_its_cause(upload_file, build_content, expected):
    attachment = await upload_file(build_content())

    assert attachment["status"] == "failed"
    assert (attachment["failureCode"], attachment["failureLimit"]) == expected


async def test_file_of_exactly_20_megabytes_is_accepted(post_file):
    response = await post_file(build_pdf(["A hinge."]).ljust(20 * MEGABYTE))

    assert response.status_code == 201


async def test_unauthenticated_upload_is_refused_before_its_body_is_read(client, project_id):
    async def stream_body():
        pytest.fail("request body was read")
        yield b""

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    path = f"/projects/{project_id}/attachments"

    assert (await client.post(path, content=stream_body(), headers=headers)).status_code == 401


async def test_concurrent_uploads_stop_at_ten(post_file, count_stored_files):
    responses = await asyncio.gather(*(post_file(b"A hinge.") for _ in range(13)))

    assert sorted(response.status_code for response in responses) == [201] * 10 + [409] * 3
    assert count_stored_files() == 10


async def test_uploads_are_rate_limited(settings, post_file):
    settings.uploads_per_hour = 1
    await post_file(b"A hinge.")

    assert (await post_file(b"A pin.")).json()["code"] == "rate_limited"
