"""Reads a DOCX file as Word displays it with all tracked changes accepted."""
