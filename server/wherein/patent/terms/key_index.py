"""Searches a text for many keys in one pass."""

from collections import defaultdict
from collections.abc import Iterable, Iterator

# Characters in Chinese, Japanese and Korean; words in English.
Units = str | tuple[str, ...]


class KeyIndex:
    """Search time is linear in the text's length, and independent of the number of keys."""

    def __init__(self, keys: Iterable[Units]) -> None:
        self._keys = set(keys)
        self._lengths_by_first_unit: dict[str, set[int]] = defaultdict(set)
        for key in self._keys:
            self._lengths_by_first_unit[key[0]].add(len(key))

    def find_keys(self, text: Units) -> Iterator[tuple[Units, int]]:
        """Yield each occurrence of a key in `text` with its index, in order."""
        for index, unit in enumerate(text):
            for length in self._lengths_by_first_unit.get(unit, ()):
                if (key := text[index : index + length]) in self._keys:
                    yield key, index
