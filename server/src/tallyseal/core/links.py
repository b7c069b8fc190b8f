"""Public links, the same as `buildAppLink` of @tallyseal/api. Secrets go in the fragment."""

from uuid import UUID

from tallyseal.core.settings import get_settings


def _build_url(path: str, fragment: str | None = None) -> str:
    url = f"{get_settings().public_url}{path}"
    return f"{url}#{fragment}" if fragment else url


def build_credential_url(code: str | None = None) -> str:
    return _build_url("/c", code)


def build_registration_url(election_id: UUID) -> str:
    return _build_url(f"/r/{election_id}")


def build_result_url(election_id: UUID, results_hash: str | None = None) -> str:
    return _build_url(f"/e/{election_id}", results_hash)


def build_certificate_url(verify_code: str, results_hash: str | None = None) -> str:
    return _build_url(f"/v/{verify_code}", results_hash)


def build_poll_url(slug: str) -> str:
    return _build_url(f"/p/{slug}")


def build_verify_email_url(token: str) -> str:
    return _build_url("/l/verify-email", token)


def build_reset_password_url(token: str) -> str:
    return _build_url("/l/reset-password", token)


def build_new_code_url(token: str) -> str:
    return _build_url("/l/new-code", token)


def build_invitation_url() -> str:
    return _build_url("/l/invitation")


def build_board_url(election_id: UUID) -> str:
    return _build_url(f"/l/board/{election_id}")
