"""Checks an uploaded image and re-encodes it as a square JPEG without metadata."""

from io import BytesIO

from PIL import Image, ImageOps

MAX_UPLOAD_MEGABYTES = 10
MAX_MEGAPIXELS = 50
MAX_SIDE_PX = 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


class InvalidImageError(ValueError):
    """The content is not a complete image in one of ACCEPTED_FORMATS."""


class TooManyPixelsError(ValueError):
    """The image exceeds MAX_MEGAPIXELS."""


def normalize_photo(content: bytes) -> bytes:
    """Return `content` upright, centre-cropped to a square of at most MAX_SIDE_PX, as JPEG."""
    image = _decode_image(content)
    side = min(*image.size, MAX_SIDE_PX)
    square = ImageOps.fit(image.convert("RGBA"), (side, side), Image.Resampling.LANCZOS)
    # A new image carries no EXIF, XMP or comment, and gives transparent pixels a background.
    flattened = Image.new("RGB", square.size, "white")
    flattened.paste(square, mask=square)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder scale down while decoding.
        image.draft("RGB", (MAX_SIDE_PX, MAX_SIDE_PX))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    return image
