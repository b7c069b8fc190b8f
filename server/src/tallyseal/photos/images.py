"""Checks an uploaded image and re-encodes it as a square JPEG without metadata."""

from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from tallyseal.core.errors import ApiError
from tallyseal.photos.errors import PhotoError

MAX_MEGAPIXELS = 50
# The WebP decoder holds four copies of the pixels.
MAX_WEBP_MEGAPIXELS = 12
MAX_SIDE_PX = 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85

# The largest image takes 200 MB when decoded, so a process decodes one at a time. A lock would
# not be enough: malloc keeps freed memory per thread.
_executor = ThreadPoolExecutor(max_workers=1)


def normalize_photo(upload: BinaryIO) -> bytes:
    """Return `upload` upright, centre-cropped to a square of at most MAX_SIDE_PX, as JPEG."""
    return _executor.submit(_convert_photo, upload).result()


def _convert_photo(upload: BinaryIO) -> bytes:
    square = _decode_square(upload).convert("RGBA")
    square.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX), Image.Resampling.LANCZOS)
    # A new image carries no EXIF, XMP or comment, and gives transparent pixels a background.
    flattened = Image.new("RGB", square.size, "white")
    flattened.paste(square, mask=square)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def _decode_square(upload: BinaryIO) -> Image.Image:
    """Return the upright centre square of `upload`, with a side of at most twice MAX_SIDE_PX."""
    max_megapixels = MAX_MEGAPIXELS
    try:
        image = Image.open(upload, formats=ACCEPTED_FORMATS)
        if image.format == "WEBP":
            max_megapixels = MAX_WEBP_MEGAPIXELS
        if image.width * image.height > max_megapixels * 1_000_000:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder scale down while it decodes.
        image.draft("RGB", (MAX_SIDE_PX, MAX_SIDE_PX))
        image.load()
        side = min(*image.size, 2 * MAX_SIDE_PX)
        # NEAREST is the one filter that makes no full-size copy of an image with transparency.
        square = ImageOps.fit(image, (side, side), Image.Resampling.NEAREST)
        ImageOps.exif_transpose(square, in_place=True)
    except Image.DecompressionBombError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            PhotoError.IMAGE_TOO_LARGE,
            f"The image exceeds {max_megapixels} megapixels",
            {"limit": max_megapixels},
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            PhotoError.INVALID_IMAGE,
            "The file is not a complete JPEG, PNG or WebP image",
        ) from error
    return square
