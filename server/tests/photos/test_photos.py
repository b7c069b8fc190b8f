from dataclasses import replace
from hashlib import sha256
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tallyseal.photos import service
from tests.access.factories import build_auth_headers, create_account


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
def upload_photo(client, session):
    headers = build_auth_headers(create_account(session))
    return lambda content: client.post("/photos", files={"file": content}, headers=headers)


@pytest.fixture
def store_and_fetch(client, upload_photo):
    def fetch_image(content):
        photo_hash = upload_photo(content).json()["photoHash"]
        return Image.open(BytesIO(client.get(f"/photos/{photo_hash}").content))

    return fetch_image


def test_photo_is_served_without_a_session_under_its_hash(client, upload_photo):
    photo_hash = upload_photo(encode_image(Image.new("RGB", (8, 8)))).json()["photoHash"]

    reply = client.get(f"/photos/{photo_hash}")

    assert reply.headers["content-type"] == "image/jpeg"
    assert sha256(reply.content).hexdigest() == photo_hash


def test_repeated_upload_gives_the_same_hash(upload_photo):
    content = encode_image(Image.new("RGB", (8, 8)))

    assert upload_photo(content).json()["photoHash"] == upload_photo(content).json()["photoHash"]


@pytest.mark.parametrize(
    ("size", "expected"), [((3000, 2000), (1024, 1024)), ((300, 500), (300, 300))]
)
def test_photo_is_cropped_square_and_never_enlarged(store_and_fetch, size, expected):
    assert store_and_fetch(encode_image(Image.new("RGB", size))).size == expected


def test_photo_is_turned_upright_and_loses_its_metadata(store_and_fetch):
    image = Image.new("RGB", (64, 64), "black")
    image.paste("white", (0, 0, 32, 64))
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Ann Lee"})

    stored = store_and_fetch(encode_image(image, exif=exif, comment="Home"))

    assert stored.getpixel((56, 8)) == (255, 255, 255)
    assert not {"exif", "comment"} & stored.info.keys()


def test_transparent_pixels_become_white(store_and_fetch):
    stored = store_and_fetch(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert stored.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"name,email", id="text"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(
            encode_image(Image.effect_mandelbrot((256, 256), (-2, -1, 1, 1), 50))[:900],
            id="truncated",
        ),
    ],
)
def test_file_that_is_not_an_image_is_refused(upload_photo, content):
    assert upload_photo(content).json()["code"] == "invalid_image"


@pytest.mark.parametrize(
    ("image_format", "size", "expected"), [("PNG", (10_000, 5001), 50), ("WEBP", (4000, 3001), 12)]
)
def test_image_above_the_megapixel_limit_is_refused(upload_photo, image_format, size, expected):
    reply = upload_photo(encode_image(Image.new("1", size), image_format, method=0)).json()

    assert (reply["code"], reply["params"]) == ("image_too_large", {"limit": expected})


def test_upload_above_10_megabytes_is_refused(upload_photo):
    reply = upload_photo(bytes(10 * 1024 * 1024 + 1)).json()

    assert (reply["code"], reply["params"]) == ("body_too_large", {"limitMegabytes": 10})


def test_uploads_above_the_organisations_daily_limit_are_refused(upload_photo, monkeypatch):
    monkeypatch.setattr(service, "UPLOAD_LIMIT", replace(service.UPLOAD_LIMIT, rate="1 per day"))
    content = encode_image(Image.new("RGB", (8, 8)))

    assert [upload_photo(content).status_code for _ in range(2)] == [200, 429]


def test_unknown_hash_is_not_found(client):
    assert client.get(f"/photos/{'0' * 64}").status_code == 404
