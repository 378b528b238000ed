from collections.abc import Iterable

from wherein.patent.export.elements import Element
from wherein.patent.export.page_formats import PageFormat


def render_text(elements: Iterable[Element], page_format: PageFormat) -> str:
    blocks = (
        "\n".join(element.split_lines(is_label_on_own_line=page_format.has_labels_on_own_line))
        for element in elements
    )
    return "\n\n".join(filter(None, blocks))
