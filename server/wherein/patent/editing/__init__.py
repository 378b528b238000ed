"""Pure editing operations on a draft. Each returns a new draft and leaves its input unchanged."""
