from wherein.core.logging import format_exception_chain


def test_exception_chain_has_types_but_no_messages():
    error = ExceptionGroup("secret hinge", [KeyError("secret sleeve")])
    error.exceptions[0].__cause__ = ValueError("secret spring")

    assert format_exception_chain(error) == (
        "builtins.ExceptionGroup\nCaused by:\nbuiltins.KeyError\nCaused by:\nbuiltins.ValueError"
    )
