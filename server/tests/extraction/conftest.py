import pytest

from tests.support.files import build_docx
from wherein.extraction.word.reader import read_docx


@pytest.fixture
def write_file(tmp_path):
    def write_content(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return path

    return write_content


@pytest.fixture
def read_body(write_file):
    return lambda body, **parts: read_docx(write_file(build_docx(body, **parts)))
