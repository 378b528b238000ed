"""Reads the text of an uploaded file.

Parsers run in short-lived worker processes, so no module here imports FastAPI, Pydantic or
SQLAlchemy: their import time would be added to every file and every scanned page.
"""
