from wherein.patent.draft import Block


class ParsedClaim(Block):
    """A claim of a draft or of pasted text. `text` has no leading number."""

    number: int
    # Every claim that the text cites, including missing, later and self references.
    parent_numbers: list[int]
    is_deleted: bool = False
    # Set when one entry stands for a range of deleted claims: 18 in "1-18. (canceled)".
    last_number: int | None = None
