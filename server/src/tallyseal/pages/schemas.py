from tallyseal.core.schemas import ResponseSchema


class PageSettings(ResponseSchema):
    app_link_url: str
    app_store_url: str | None
    play_store_url: str | None
