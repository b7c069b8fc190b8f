"""Settings, read from the environment. No secret has a default."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, FilePath, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]
BaseUrl = Annotated[
    str, Field(pattern=r"^[a-z]+://[^/]"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    redis_url: str
    redis_key_prefix: str = "tallyseal:"

    session_secret: Secret
    credential_secret: Secret
    election_key_secret: Secret
    delivery_report_secret: Secret

    public_url: BaseUrl
    public_pages_directory: Path
    app_link_url: BaseUrl = "tallyseal://app"
    app_store_url: str | None = None
    play_store_url: str | None = None
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    cors_origins: list[str] = []
    pdf_fallback_font_files: list[FilePath] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_connection_count: PositiveInt = 4
    mail_from: str
    mail_return_address: str | None = None
    mail_retry_delay_seconds: PositiveFloat = 30
    mail_rate_per_second: PositiveInt = 10

    scheduler_interval_seconds: PositiveFloat = 10
    # Multiplies every rate limit that is counted per IP address.
    ip_rate_limit_factor: PositiveInt = 1


@cache
def get_settings() -> Settings:
    return Settings()
