from enum import StrEnum


class Tool(StrEnum):
    DRAFTING = "drafting"
    DISCOVERY = "discovery"
    STRATEGY = "strategy"
    MOCK_EXAM = "mock_exam"
    FTO = "fto"
    TRANSLATION = "translation"
