"""Every code that an error response can have. The OpenAPI file publishes them to the app."""

from typing import Literal

GeneralErrorCode = Literal[
    "internal_error",
    "invalid_request",
    "not_found",
    "rate_limited",
    "request_too_large",
    "service_unavailable",
    "text_too_long",
    "unauthorized",
]
SignInErrorCode = Literal[
    "code_expired",
    "code_incorrect",
    "email_code_required",
    "id_token_invalid",
    "identity_provider_unavailable",
    "mail_unavailable",
]
RunErrorCode = Literal[
    "already_in_target_language",
    "cost_changed",
    "insufficient_credits",
    "no_claims_found",
    "one_draft_required",
    "run_id_reused",
    "run_not_done",
    "same_language",
    "source_text_missing",
    "too_many_runs",
]
AttachmentErrorCode = Literal[
    "attachment_not_ready",
    "extraction_interrupted",
    "extraction_timeout",
    "file_damaged",
    "file_empty",
    "file_too_complex",
    "file_too_large",
    "image_too_large",
    "legacy_word_format",
    "no_text",
    "password_protected",
    "too_many_attachments",
    "too_many_pages",
    "too_many_scanned_pages",
    "too_much_text",
    "unknown_encoding",
    "unpacked_too_large",
    "unsupported_file_type",
]
DocumentErrorCode = Literal[
    "claim_before_parent",
    "claim_has_dependents",
    "document_changed",
    "document_too_long",
    "edit_conflict",
    "last_claim",
    "last_paragraph",
    "revision_not_found",
    "rewrite_failed",
    "rewrite_in_progress",
    "rewrite_limit_reached",
    "rewrite_unchanged",
    "too_many_claims",
    "too_many_matches",
    "too_many_paragraphs",
    "undo_conflict",
]
PurchaseErrorCode = Literal[
    "purchase_claimed",
    "purchase_invalid",
    "purchase_pending",
    "store_not_configured",
    "store_unavailable",
]

ErrorCode = Literal[
    GeneralErrorCode,
    SignInErrorCode,
    RunErrorCode,
    AttachmentErrorCode,
    DocumentErrorCode,
    PurchaseErrorCode,
]
