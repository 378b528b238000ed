import gc
import sys

from tests.support.drafts import build_draft
from wherein.patent.analysis import analyze_draft
from wherein.patent.caching import cache_in_scope, open_cache_scope


@cache_in_scope
def split_words(text):
    return text.split()


def test_nested_scope_reuses_a_result():
    with open_cache_scope():
        words = split_words("a pin")
        with open_cache_scope():
            assert split_words("a pin") is words


def test_analysis_keeps_no_reference_to_the_users_text():
    text = " ".join(["The lid 12 of US 9,111,222", "weighs 4 kg."])
    reference_count = sys.getrefcount(text)

    analyze_draft(build_draft([text], [text]), disclosure=text)

    gc.collect()
    assert sys.getrefcount(text) == reference_count
