"""Finds the terms of claims and descriptions by rule, without a dictionary or a tagger."""
