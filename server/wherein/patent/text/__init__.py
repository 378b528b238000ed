"""Operations on text in the five languages that are not specific to patents."""
