"""Access to the XML parts of a DOCX file.

Elements and attributes are matched by local name, because Strict and Transitional Open XML use
different namespaces for the same markup.
"""

import posixpath
from zipfile import ZipFile

from lxml import etree

Element = etree._Element

# lxml resolves no external entity by default.
PARSER = etree.XMLParser(remove_comments=True, remove_pis=True)


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def find_child(element: Element | None, path: str) -> Element | None:
    """`path` is a sequence of local names, such as "pPr/numPr"."""
    return None if element is None else element.find("{*}" + path.replace("/", "/{*}"))


def get_attribute(element: Element | None, name: str) -> str | None:
    if element is None:
        return None
    return element.get(f"{element.tag.rpartition('}')[0]}}}{name}")


def get_value(element: Element | None, path: str) -> str | None:
    return get_attribute(find_child(element, path), "val")


def is_enabled(element: Element | None, path: str) -> bool:
    toggle = find_child(element, path)
    return toggle is not None and get_attribute(toggle, "val") not in ("0", "false", "off")


def index_children(element: Element | None, name: str, attribute: str) -> dict[str | None, Element]:
    children = [] if element is None else element.findall("{*}" + name)
    return {get_attribute(child, attribute): child for child in children}


def parse_part(archive: ZipFile, part_name: str) -> Element:
    return etree.fromstring(archive.read(part_name), PARSER)


def list_related_parts(archive: ZipFile, part_name: str) -> dict[str, str]:
    """Map each relationship type, such as "numbering", to the name of its part."""
    directory, filename = posixpath.split(part_name)
    relationships_name = posixpath.join(directory, "_rels", f"{filename}.rels")
    if relationships_name not in archive.namelist():
        return {}
    part_names = {}
    for relationship in parse_part(archive, relationships_name):
        target = posixpath.normpath(posixpath.join(directory, relationship.get("Target", "")))
        part_names[posixpath.basename(relationship.get("Type", ""))] = target.lstrip("/")
    return part_names


def load_parts(archive: ZipFile) -> dict[str, Element]:
    """Return "document" and whichever of its supporting parts the file has."""
    document_name = list_related_parts(archive, "")["officeDocument"]
    return {"document": parse_part(archive, document_name)} | {
        kind: parse_part(archive, name)
        for kind, name in list_related_parts(archive, document_name).items()
        if kind in ("numbering", "styles", "footnotes", "endnotes")
    }
