from wherein.patent.translation import GlossaryEntry, Segment, Translation
from wherein.patent.translation_checks import check_translation


def check_pair(direction, source_text, text, kind="paragraph", glossary=None):
    source_language, language = direction.split(">")
    segment = Segment(id="segment-1", kind=kind, number=4, source_text=source_text, text=text)
    entries = [
        GlossaryEntry(source_term=source_term, target_term=target_term, origin="invention")
        for source_term, target_term in (glossary or {}).items()
    ]
    return check_translation(
        Translation(
            source_language=source_language, language=language, segments=[segment], glossary=entries
        )
    )


def summarize_findings(findings):
    return [(finding.code, finding.source_excerpt, finding.excerpt) for finding in findings]
