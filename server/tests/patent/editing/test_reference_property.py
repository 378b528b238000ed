"""Random operations never change which claims a reference means."""

import random
from itertools import dropwhile
from uuid import uuid4

import pytest

from tests.support.drafts import build_draft
from wherein.patent.claims.references import get_parent_numbers
from wherein.patent.draft import Claim
from wherein.patent.editing.claim_actions import list_claim_actions
from wherein.patent.editing.claims import DependentAction, delete_claim, insert_claim, move_claim
from wherein.patent.editing.errors import EditConflictError
from wherein.patent.editing.ordering import Placement, Position
from wherein.patent.editing.text_edits import TextEdit, set_text
from wherein.patent.editing.undo import History, UndoConflictError, undo_operation
from wherein.patent.languages import Language
from wherein.patent.layout import localize_digits

OPERATION_COUNT = 60
# The description cites this claim, so it is never deleted or made dependent.
ROOT_ID = "c1"
# An independent claim, then claims that cite one claim, a list of two, and a range.
CLAIM_FORMS = {
    Language.EN: (
        "An arm comprising 2 booms.",
        "The arm of claim {}, wherein 3 pins are 4 mm long.",
        "The arm of claim {} or {}, having 2 pins.",
        "The arm of any one of claims {}-{}, having 2 pins.",
    ),
    Language.ZH_HANS: (
        "一种机臂，包括2个臂杆。",
        "根据权利要求{}所述的机臂，其特征在于，3个销长4毫米。",
        "根据权利要求{}或{}所述的机臂，其特征在于，包括2个销。",
        "根据权利要求{}至{}中任一项所述的机臂，其特征在于，包括2个销。",
    ),
    Language.ZH_HANT: (
        "一種機臂，包含2個臂桿。",
        "如請求項{}所述之機臂，其中3個銷長4毫米。",
        "如申請專利範圍第{}項或第{}項所述之機臂，包含2個銷。",
        "如請求項{}至{}中任一項所述之機臂，包含2個銷。",
    ),
    Language.KO: (
        "2개의 붐을 포함하는 암.",
        "제{}항에 있어서, 제3 핀을 포함하는 암.",
        "제{}항 또는 제{}항에 있어서, 2개의 핀을 포함하는 암.",
        "제{}항 내지 제{}항 중 어느 한 항에 있어서, 2개의 핀을 포함하는 암.",
    ),
    Language.JA: (
        "2本のブームを備えるアーム。",
        "第3のピンを備える、請求項{}に記載のアーム。",
        "2本のピンを備える、請求項{}又は{}に記載のアーム。",
        "2本のピンを備える、請求項{}～{}のいずれか一項に記載のアーム。",
    ),
}


class Simulation:
    """Tracks each claim's parents by ID, independently of the texts."""

    def __init__(self, language, seed):
        self.random = random.Random(f"{language}-{seed}")
        self.language = language
        independent, single, *_ = CLAIM_FORMS[language]
        self.draft = build_draft([independent], [single.format(1)], language)
        self.parent_ids = {ROOT_ID: set()}
        self.snapshots = []

    def read_cited_ids(self, text, number=0):
        numbers = get_parent_numbers(text, self.language, number)
        return {self.draft.claim_ids[cited - 1] for cited in numbers}

    def read_parent_ids(self):
        claims = enumerate(self.draft.claims, 1)
        return {claim.id: self.read_cited_ids(claim.text, number) for number, claim in claims}

    def write_claim(self, earlier_ids):
        """Return a random claim text and the IDs that it cites."""
        form_index = self.random.choice([0, 1, 1, 1, 2, 2, 3, 3][: 1 + 3 * len(earlier_ids)])
        numbers = sorted(self.random.sample(range(1, len(earlier_ids) + 1), min(form_index, 2)))
        text = CLAIM_FORMS[self.language][form_index].format(*numbers)
        if form_index == 3:
            numbers = range(numbers[0], numbers[1] + 1)
        return localize_digits(text, self.language), {earlier_ids[n - 1] for n in numbers}

    def insert_random_claim(self):
        text, parent_ids = self.write_claim(self.draft.claim_ids)
        claim = Claim(id=str(uuid4()), text=text, feature_ids=[])
        self.draft = insert_claim(self.draft, claim, self.draft.claim_ids)
        self.parent_ids = self.parent_ids | {claim.id: parent_ids}

    def move_random_claim(self):
        number, actions = self.random.choice(list(enumerate(list_claim_actions(self.draft), 1)))
        if actions.move_numbers:
            target = self.random.choice(actions.move_numbers)
            placement = Placement.BEFORE if target < number else Placement.AFTER
            position = Position(placement, self.draft.claim_ids[target - 1])
            self.draft = move_claim(self.draft, actions.id, position)

    def delete_random_claim(self):
        claim_id = self.random.choice(self.draft.claim_ids)
        if claim_id == ROOT_ID:
            return
        successor_ids = self.random.choice([self.parent_ids[claim_id], set()])
        removed_ids = {claim_id}
        for other_id in [] if successor_ids else self.draft.claim_ids:
            if self.parent_ids[other_id] and self.parent_ids[other_id] <= removed_ids:
                removed_ids.add(other_id)
        action = DependentAction.REPARENT if successor_ids else DependentAction.DELETE
        self.draft = delete_claim(self.draft, claim_id, action)
        self.parent_ids = {
            other_id: parent_ids - removed_ids
            | (successor_ids if claim_id in parent_ids else set())
            for other_id, parent_ids in self.parent_ids.items()
            if other_id not in removed_ids
        }

    def sync_random_offline_edit(self):
        base, _ = self.random.choice(self.snapshots[-10:])
        index = self.random.randrange(len(base.claims))
        claim = base.claims[index]
        text, parent_ids = self.write_claim(base.claim_ids[:index])
        later_ids = dropwhile(lambda claim_id: claim_id != claim.id, self.draft.claim_ids)
        if claim.id == ROOT_ID or parent_ids.intersection(later_ids):
            return
        try:
            self.draft = set_text(self.draft, TextEdit(claim.id, claim.text, text, base.claim_ids))
        except EditConflictError:
            return
        self.parent_ids = self.parent_ids | {claim.id: parent_ids}

    def undo_random_operation(self):
        index = self.random.choice(range(len(self.snapshots))[-6:])
        before, before_ids = self.snapshots[max(0, index - 1)]
        after, after_ids = self.snapshots[index]
        try:
            self.draft = undo_operation(History(before, after, self.draft))
        except UndoConflictError:
            return
        merged = self.parent_ids | {
            claim_id: parent_ids
            for claim_id, parent_ids in before_ids.items()
            if after_ids.get(claim_id) != parent_ids
        }
        removed_ids = after_ids.keys() - (before_ids.keys() & self.parent_ids.keys())
        self.parent_ids = {key: value for key, value in merged.items() if key not in removed_ids}

    def apply_random_operation(self):
        self.snapshots.append((self.draft, self.parent_ids))
        weights = {
            self.insert_random_claim: 5,
            self.move_random_claim: 4,
            self.delete_random_claim: 2,
            self.sync_random_offline_edit: 2,
            self.undo_random_operation: 2,
        }
        [operation] = self.random.choices(list(weights), list(weights.values()))
        operation()


@pytest.mark.parametrize("seed", range(12))
@pytest.mark.parametrize("language", Language)
def test_every_reference_keeps_its_meaning_under_random_operations(language, seed):
    simulation = Simulation(language, seed)

    for _ in range(OPERATION_COUNT):
        simulation.apply_random_operation()

        claim_ids = simulation.draft.claim_ids
        assert simulation.read_parent_ids() == simulation.parent_ids
        assert simulation.read_cited_ids(simulation.draft.paragraphs[-1].text) == {ROOT_ID}
        for index, claim_id in enumerate(claim_ids):
            assert simulation.parent_ids[claim_id] <= set(claim_ids[:index])
