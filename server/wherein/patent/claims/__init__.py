"""Parses claims and the references between them, and renumbers those references."""
