from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfWriter
from pypdf.generic import ArrayObject, DictionaryObject, NameObject, TextStringObject

from dev.samples.pdf import build_pdf
from wherein.extraction.failures import ExtractionError
from wherein.extraction.pdf import read_pdf

SCAN = Image.new("L", (60, 80), "gray")
LOGO = Image.new("L", (60, 8), "gray")


def open_writer(text):
    return PdfWriter(clone_from=BytesIO(build_pdf([text])))


def serialize_pdf(writer):
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_encrypted_pdf(user_password):
    writer = open_writer("A hinge.")
    writer.encrypt(user_password, "owner", algorithm="AES-256")
    return serialize_pdf(writer)


@pytest.mark.parametrize(
    ("contents", "expected"),
    [
        pytest.param([SCAN], [0], id="scan"),
        pytest.param([SCAN, "Scanned with a phone"], [0], id="scan with a stamp"),
        pytest.param([LOGO, "A hinge."], [], id="short text with a logo"),
        pytest.param([SCAN, "The sleeve locks the hinge.\n" * 20], [], id="text on a background"),
        pytest.param([], [], id="blank"),
    ],
)
def test_page_is_sent_to_ocr_only_when_scanned(write_file, contents, expected):
    assert read_pdf(write_file(build_pdf(contents))).scanned_page_indexes == expected


def test_pdf_with_only_an_owner_password_is_read(write_file):
    assert read_pdf(write_file(build_encrypted_pdf(""))).page_texts == ["A hinge."]


def test_answers_of_a_fillable_form_are_read(write_file):
    field = DictionaryObject(
        {
            NameObject("/FT"): NameObject("/Tx"),
            NameObject("/T"): TextStringObject("Title"),
            NameObject("/V"): TextStringObject("접이식 암"),
        }
    )
    writer = open_writer("Invention disclosure")
    form = DictionaryObject({NameObject("/Fields"): ArrayObject([field])})
    writer.root_object[NameObject("/AcroForm")] = form

    assert read_pdf(write_file(serialize_pdf(writer))).form_text == "Title: 접이식 암"


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: build_encrypted_pdf("secret"), "password_protected"),
        (lambda: build_pdf(["A hinge."])[:200], "file_damaged"),
        (lambda: build_pdf(*[["A hinge."]] * 301), "too_many_pages"),
        (lambda: build_pdf(*[[SCAN]] * 41), "too_many_scanned_pages"),
    ],
)
def test_unreadable_pdf_fails_with_its_cause(write_file, build_content, expected):
    with pytest.raises(ExtractionError) as raised:
        read_pdf(write_file(build_content()))

    assert raised.value.code == expected
