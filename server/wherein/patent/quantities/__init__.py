"""Reads numbers and units in the five languages."""
