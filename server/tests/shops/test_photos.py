import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.factories import create_image_bytes

PHOTOS_PATH = "/v1/owner/shop/photos"


@pytest.fixture(autouse=True)
def owner_client(client, owner_headers):
    client.headers.update(owner_headers)


async def upload_photo(client, content=None):
    return (
        await client.post(
            PHOTOS_PATH,
            files={"file": ("photo.jpg", content or create_image_bytes(), "image/jpeg")},
        )
    ).json()


async def upload_and_download(client, content):
    [url_path] = (await upload_photo(client, content))["photos"]
    return Image.open(BytesIO((await client.get(url_path)).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_photo_is_decoded_by_content_and_reduced(client, image_format):
    photo = await upload_and_download(client, create_image_bytes((2000, 100), image_format))

    assert (photo.format, photo.size) == ("JPEG", (1600, 80))


async def test_rotation_is_applied_and_metadata_is_stripped(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    photo = await upload_and_download(client, create_image_bytes((40, 20), exif=exif))

    assert (photo.size, dict(photo.getexif())) == ((20, 40), {})


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"<svg></svg>", "photo_unreadable", id="not a raster image"),
        pytest.param(create_image_bytes(image_format="GIF"), "photo_unreadable", id="other format"),
        pytest.param(create_image_bytes((900, 900))[:900], "photo_unreadable", id="truncated"),
        pytest.param(
            create_image_bytes((8000, 7000), "PNG"), "photo_too_large", id="56 megapixels"
        ),
    ],
)
async def test_unusable_file_is_refused(client, content, expected_error):
    assert (await upload_photo(client, content))["code"] == expected_error


async def test_upload_over_10_mb_gives_413(client):
    assert (await client.post(PHOTOS_PATH, files={"file": bytes(11_000_000)})).status_code == 413


async def test_ninth_photo_is_refused(client):
    results = await asyncio.gather(*(upload_photo(client) for _ in range(9)))

    assert [result["code"] for result in results if "code" in result] == ["photo_limit"]


async def test_reordering_ignores_paths_that_the_shop_does_not_have(client):
    await upload_photo(client)
    first, second = (await upload_photo(client))["photos"]

    response = await client.put(PHOTOS_PATH, json=["/photos/other.jpg", second])

    assert response.json()["photos"] == [second, first]


@pytest.mark.parametrize("path_template", ["/v1/owner/shop{photo}", "/v1/me"])
async def test_removal_and_account_deletion_delete_the_file(client, path_template):
    [url_path] = (await upload_photo(client))["photos"]

    await client.delete(path_template.format(photo=url_path))

    assert (await client.get(url_path)).status_code == 404
