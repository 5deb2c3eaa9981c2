"""Showcase photos: re-encoded as JPEG and stored under random names."""

import asyncio
import secrets
from dataclasses import dataclass
from http import HTTPStatus
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, InvalidRequestError
from app.core.events import publish_after_commit
from app.core.localization import LocalizedText
from app.shops.models import ShopRecord
from app.shops.owner_schemas import MAX_PHOTO_COUNT

PHOTO_URL_PREFIX = "/photos"
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_UPLOAD_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()


class UnreadablePhotoError(InvalidRequestError):
    code = "photo_unreadable"
    message = LocalizedText(
        tr="Dosya okunamadı. JPEG, PNG, WebP veya HEIC bir fotoğraf seçin.",
        en="We couldn’t read that file. Choose a JPEG, PNG, WebP or HEIC photo.",
    )


class PhotoTooLargeError(InvalidRequestError):
    code = "photo_too_large"
    message = LocalizedText(
        tr="Fotoğraf en fazla 50 megapiksel olabilir.", en="A photo can have at most 50 megapixels."
    )


class PhotoLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "photo_limit"
    message = LocalizedText(
        tr="En fazla 8 fotoğraf ekleyebilirsiniz.", en="You can add at most 8 photos."
    )


@dataclass(frozen=True)
class PhotosRemoved:
    url_paths: list[str]


def convert_to_jpeg(content: bytes) -> bytes:
    """Decode by content, apply the EXIF rotation, reduce the size and drop all metadata."""
    try:
        source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_UPLOAD_PIXEL_COUNT:
            raise PhotoTooLargeError
        if source.mode == "I;16":
            # Pillow would clip 16-bit greyscale to white instead of scaling it.
            raise UnreadablePhotoError
        source.thumbnail(MAX_STORED_SIZE)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    except (Image.DecompressionBombError, PhotoTooLargeError):
        raise PhotoTooLargeError from None
    except Exception:
        # Pillow's decoders and its EXIF parser raise many unrelated classes for damaged input.
        raise UnreadablePhotoError from None

    # A new image has no metadata, and gives transparent areas a white background.
    photo = Image.new("RGB", upright.size, "white")
    photo.paste(upright, mask=upright)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def write_photo(directory: Path, content: bytes) -> str:
    file_name = f"{secrets.token_hex(16)}.jpg"
    (directory / file_name).write_bytes(convert_to_jpeg(content))
    return f"{PHOTO_URL_PREFIX}/{file_name}"


async def add_photo(shop: ShopRecord, directory: Path, content: bytes) -> None:
    if len(shop.photos) >= MAX_PHOTO_COUNT:
        raise PhotoLimitError
    shop.photos = [*shop.photos, await asyncio.to_thread(write_photo, directory, content)]


def reorder_photos(shop: ShopRecord, url_paths: list[str]) -> None:
    """Photos missing from `url_paths`, such as one just added from another phone, go last."""
    shop.photos = [
        path for path in dict.fromkeys([*url_paths, *shop.photos]) if path in shop.photos
    ]


def remove_photos(session: AsyncSession, shop: ShopRecord, url_paths: list[str]) -> None:
    publish_after_commit(
        session, PhotosRemoved([path for path in shop.photos if path in url_paths])
    )
    shop.photos = [path for path in shop.photos if path not in url_paths]


async def delete_photo_files(directory: Path, event: PhotosRemoved) -> None:
    for url_path in event.url_paths:
        (directory / Path(url_path).name).unlink(missing_ok=True)
