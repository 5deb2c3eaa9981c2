"""Writes the tile pyramid of one theme as a zip of `{z}/{x}/{y}` PNG entries."""

from collections.abc import Iterator
from io import BytesIO
from itertools import product
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from PIL import Image

from tools.map.projection import TILE_PIXELS, Bounds, Tile, list_tiles
from tools.map.renderer import Palette, TileRenderer

ZOOMS = range(8, 16)
# Above this zoom, a missing tile is drawn by magnifying its nearest ancestor.
MAX_COMPLETE_ZOOM = 13
# Fills a phone's screen when the camera is at the edge of the bounds.
MARGIN_TILE_COUNT = 2
PNG_COLOR_COUNT = 16


def is_uniform(image: Image.Image) -> bool:
    return image.getcolors(maxcolors=1) is not None


def render_descendants(
    renderer: TileRenderer, palette: Palette, parent: Tile, parent_image: Image.Image
) -> Iterator[tuple[Tile, Image.Image]]:
    """Yield the descendants that cover some detail of `parent_image`."""
    if parent.zoom == ZOOMS[-1]:
        return
    half = TILE_PIXELS // 2
    for column, row in product((0, 1), repeat=2):
        quadrant = parent_image.crop(
            (column * half, row * half, (column + 1) * half, (row + 1) * half)
        )
        if not is_uniform(quadrant):
            tile = Tile(parent.zoom + 1, parent.x * 2 + column, parent.y * 2 + row)
            image = renderer.render_tile(tile, palette)
            yield tile, image
            yield from render_descendants(renderer, palette, tile, image)


def render_pyramid(
    renderer: TileRenderer, palette: Palette, bounds: Bounds
) -> Iterator[tuple[Tile, Image.Image]]:
    for zoom in range(ZOOMS[0], MAX_COMPLETE_ZOOM + 1):
        for tile in list_tiles(bounds, zoom, MARGIN_TILE_COUNT):
            image = renderer.render_tile(tile, palette)
            yield tile, image
            if zoom == MAX_COMPLETE_ZOOM:
                yield from render_descendants(renderer, palette, tile, image)


def write_archive(
    renderer: TileRenderer, palette: Palette, bounds: Bounds, output_path: Path
) -> None:
    with ZipFile(output_path, "w") as archive:
        for tile, image in render_pyramid(renderer, palette, bounds):
            png = BytesIO()
            image.quantize(PNG_COLOR_COUNT).save(png, "PNG", optimize=True)
            # ZipInfo's fixed default timestamp makes the archive reproducible.
            archive.writestr(
                ZipInfo(f"{tile.zoom}/{tile.x}/{tile.y}"), png.getvalue(), ZIP_DEFLATED
            )
