import pytest

from wherein.extraction.layout import TextBox, arrange_lines
from wherein.extraction.page_margins import remove_margin_text


@pytest.mark.parametrize(
    "template",
    [
        pytest.param("US 10,123,456 B2\n{left} {right}\nbody", id="US grant"),
        pytest.param("US 2021/0012345 A1 Mar. 4, 2021\n{page}\nbody", id="US publication"),
        pytest.param("WO 2021/012345 {page} PCT/US2020/012345\nbody", id="WO"),
        pytest.param("body\n权 利 要 求 书 {page}/3 页\n{page}\nCN 112345678 A\n{page}", id="CN"),
        pytest.param("body\n({page})\n- 57{page} -", id="TW"),
        pytest.param("body\n공개특허 10-2025-0012345\n- {page} -", id="KR"),
        pytest.param("({page}) JP 2021-12345 A 2021.1.7\n10\n20\n30\n40\n50\nbody", id="JP"),
        pytest.param("Docket No. 0412-US01\nbody\nPage {page} of 3", id="application"),
    ],
)
def test_header_and_page_number_are_removed(template):
    pages = [template.format(page=page, left=2 * page - 1, right=2 * page) for page in (1, 2, 3)]

    assert remove_margin_text(pages)[1:] == ["body", "body"]


def test_first_page_keeps_its_header():
    assert remove_margin_text(["US 10,123,456 B2\nbody"] * 3)[0] == "US 10,123,456 B2\nbody"


@pytest.mark.parametrize(
    "template",
    [
        "청구항 {page}",
        "【000{page}】",
        "{page}00",
        "CN 11234567{page} A",
        "It lasts 100,000 cycles",
    ],
)
def test_content_at_the_top_of_every_page_is_kept(template):
    pages = [f"{template.format(page=page)}\nbody" for page in (1, 2, 3)]

    assert remove_margin_text(pages) == pages


def build_line(text, left, line_number):
    return TextBox(text, left, 12 * line_number, left + 5 * len(text), 12 * line_number + 10)


def test_line_numbers_of_a_scan_are_removed():
    numbers = [build_line(str(number), 300, number) for number in (5, 10, 15)]

    assert arrange_lines([build_line("a hinge", 50, 1), *numbers]) == ["a hinge"]


def test_right_part_of_a_scanned_header_leaves_the_body():
    left = [build_line("US 2021/0012345 A1", 50, 0), build_line("a hinge", 50, 2)]
    right = [build_line("Mar. 4, 2021", 450, 0), build_line("and a pin", 320, 2)]

    assert arrange_lines(left + right) == [
        "US 2021/0012345 A1 Mar. 4, 2021",
        "a hinge",
        "and a pin",
    ]


def test_first_lines_of_two_chinese_columns_are_no_header():
    lines = [build_line("1.一种机臂", 50, 0), build_line("铰链", 50, 1), build_line("套筒", 320, 0)]

    assert arrange_lines(lines) == ["1.一种机臂", "铰链", "套筒"]
