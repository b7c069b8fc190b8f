"""Checks an uploaded image and re-encodes it as a square JPEG without metadata."""

from http import HTTPStatus
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from tallyseal.core.errors import ApiError
from tallyseal.photos.errors import PhotoError

MAX_MEGAPIXELS = 50
MAX_SIDE_PX = 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def normalise_photo(upload: BinaryIO) -> bytes:
    """Return `upload` upright, centre-cropped to a square of at most MAX_SIDE_PX, as JPEG."""
    image = _decode_image(upload)
    side = min(*image.size, MAX_SIDE_PX)
    square = ImageOps.fit(image.convert("RGBA"), (side, side), Image.Resampling.LANCZOS)
    # A new image carries no EXIF, XMP or comment, and gives transparent pixels a background.
    flattened = Image.new("RGB", square.size, "white")
    flattened.paste(square, mask=square)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def _decode_image(upload: BinaryIO) -> Image.Image:
    try:
        image = Image.open(upload, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder scale down while it decodes.
        image.draft("RGB", (MAX_SIDE_PX, MAX_SIDE_PX))
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            PhotoError.IMAGE_TOO_LARGE,
            f"The image exceeds {MAX_MEGAPIXELS} megapixels",
            {"limit": MAX_MEGAPIXELS},
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            PhotoError.INVALID_IMAGE,
            "The file is not a complete JPEG, PNG or WebP image",
        ) from error
    return image
