"""Lays out a draft, a translation or a note as elements, and renders those as text or Word."""
