"""A cache that lasts for one operation, so that no user's text stays in the process after it."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from functools import wraps
from typing import Any, TypeVar, TypeVarTuple

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

SCOPE_RESULTS: ContextVar[dict[object, Any] | None] = ContextVar("SCOPE_RESULTS", default=None)


@contextmanager
def open_cache_scope() -> Iterator[None]:
    """Also usable as a decorator. A nested scope shares the results of the outer one."""
    outer_results = SCOPE_RESULTS.get()
    token = SCOPE_RESULTS.set({} if outer_results is None else outer_results)
    try:
        yield
    finally:
        SCOPE_RESULTS.reset(token)


def cache_in_scope(function: Callable[[*ArgumentsT], ResultT]) -> Callable[[*ArgumentsT], ResultT]:
    """Memoize `function` inside `open_cache_scope`. Outside a scope, every call runs it."""

    @wraps(function)
    def get_result(*arguments: *ArgumentsT) -> ResultT:
        results: dict[object, ResultT] | None = SCOPE_RESULTS.get()
        if results is None:
            return function(*arguments)
        try:
            return results[function, arguments]
        except KeyError:
            pass
        return results.setdefault((function, arguments), function(*arguments))

    return get_result
