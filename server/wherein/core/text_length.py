from wherein.core.errors import ApiError


def validate_text_length(length: int, limit: int) -> None:
    if length > limit:
        message = f"text must have at most {limit} characters, got {length}"
        raise ApiError(422, "text_too_long", message, limit=limit, length=length)
