from fastapi import APIRouter, Response, UploadFile

from tallyseal.access.dependencies import Organiser
from tallyseal.core.body_limit import MEGABYTE
from tallyseal.core.database import DatabaseSession
from tallyseal.core.errors import NotFoundError
from tallyseal.core.schemas import ResponseSchema
from tallyseal.photos.models import Photo
from tallyseal.photos.service import store_photo
from tallyseal.protocol.messages import Hash

MAX_UPLOAD_SIZE = 10 * MEGABYTE

router = APIRouter(tags=["photos"])


class StoredPhoto(ResponseSchema):
    photo_hash: str


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("/photos", max_body_size=MAX_UPLOAD_SIZE)
def upload_photo(session: DatabaseSession, actor: Organiser, file: UploadFile) -> StoredPhoto:
    return StoredPhoto(photo_hash=store_photo(session, actor, file.file))


@router.get("/photos/{photo_hash}", response_class=JpegResponse)
def get_photo(session: DatabaseSession, photo_hash: Hash) -> JpegResponse:
    """Public: voters have no account, and only someone who was given the hash can ask for it."""
    photo = session.get(Photo, photo_hash)
    if photo is None:
        raise NotFoundError("Photo")
    return JpegResponse(photo.content, headers={"Cache-Control": "max-age=31536000, immutable"})
