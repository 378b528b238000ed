"""Keeps a finding dismissed when a renumbering changes its block's text, and so its ID."""

from collections import defaultdict
from collections.abc import Collection

from wherein.patent.checks import check_draft
from wherein.patent.draft import Draft
from wherein.patent.editing.rebasing import find_changed_ids
from wherein.patent.findings import FindingCode


def group_finding_ids(draft: Draft, disclosure: str) -> dict[tuple[str, FindingCode], list[str]]:
    groups = defaultdict(list)
    for finding in check_draft(draft, disclosure).findings:
        groups[finding.block_id, finding.code].append(finding.id)
    return groups


def rebase_dismissals(
    old: Draft, new: Draft, disclosure: str, dismissed_ids: Collection[str]
) -> list[str]:
    """Return the IDs that the dismissed findings of `old` have in `new`."""
    if not dismissed_ids or old.claim_ids == new.claim_ids:
        return []
    changed_ids = find_changed_ids(old, new)
    new_groups = group_finding_ids(new, disclosure)
    new_ids: dict[str, str] = {}
    for (block_id, code), old_group in group_finding_ids(old, disclosure).items():
        new_group = new_groups.get((block_id, code), [])
        if block_id not in changed_ids and len(old_group) == len(new_group):
            new_ids.update(zip(old_group, new_group, strict=True))
    return [new_ids[finding_id] for finding_id in dismissed_ids if finding_id in new_ids]
