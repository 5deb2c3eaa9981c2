"""Draws one tile."""

from collections.abc import Iterable

import shapely
from PIL import Image, ImageDraw
from shapely.geometry.base import BaseGeometry

from tools.map.labels import LABEL_STYLES, load_font, position_labels
from tools.map.projection import TILE_PIXELS, Tile, project_geometry
from tools.map.sources import Label

# Pillow does not antialias shapes, so tiles are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 3
CANVAS_PIXELS = TILE_PIXELS * SUPERSAMPLING_FACTOR
# Shapes are clipped outside the tile, so that the cut is not outlined as a coast.
CLIP_MARGIN_TILES = 0.05
MIN_ROAD_ZOOM = 11

Palette = dict[str, str]

PALETTES: dict[str, Palette] = {
    "light": {
        "land": "#F4F1EA",
        "sea": "#B7D5E5",
        "coast": "#9FC2D6",
        "road": "#B9B2A3",
        "district": "#4A4E54",
        "neighbourhood": "#6A6D72",
        "water": "#35607A",
    },
    "dark": {
        "land": "#222831",
        "sea": "#0D1824",
        "coast": "#35414F",
        "road": "#56606D",
        "district": "#C3C8CE",
        "neighbourhood": "#949BA4",
        "water": "#7094B3",
    },
}


def convert_to_pixels(geometry: BaseGeometry, tile: Tile) -> list[tuple[float, float]]:
    pixels = (shapely.get_coordinates(geometry) * 2**tile.zoom - (tile.x, tile.y)) * CANVAS_PIXELS
    return [(x, y) for x, y in pixels]


def create_clip_box(tile: Tile) -> shapely.Polygon:
    left, top = ((index - CLIP_MARGIN_TILES) / 2**tile.zoom for index in (tile.x, tile.y))
    size = (1 + 2 * CLIP_MARGIN_TILES) / 2**tile.zoom
    return shapely.Polygon.from_bounds(left, top, left + size, top + size)


class TileRenderer:
    def __init__(
        self,
        land: BaseGeometry,
        roads: list[BaseGeometry],
        labels: list[Label],
        zooms: Iterable[int],
    ) -> None:
        self._land = shapely.STRtree(shapely.get_parts(project_geometry(land)))
        self._roads = shapely.STRtree([project_geometry(road) for road in roads])
        self._labels_by_zoom = {zoom: position_labels(labels, zoom) for zoom in zooms}

    def render_tile(self, tile: Tile, palette: Palette) -> Image.Image:
        image = Image.new("RGB", (CANVAS_PIXELS, CANVAS_PIXELS), palette["sea"])
        canvas = ImageDraw.Draw(image)
        self._draw_land(canvas, tile, palette)
        if tile.zoom >= MIN_ROAD_ZOOM:
            self._draw_roads(canvas, tile, palette)
        self._draw_labels(canvas, tile, palette)
        return image.reduce(SUPERSAMPLING_FACTOR)

    def _draw_land(self, canvas: ImageDraw.ImageDraw, tile: Tile, palette: Palette) -> None:
        clip_box = create_clip_box(tile)
        polygons = self._land.geometries[self._land.query(clip_box)]
        for polygon in shapely.get_parts(shapely.clip_by_rect(polygons, *clip_box.bounds)):
            for index, ring in enumerate(shapely.get_rings(polygon)):
                pixels = convert_to_pixels(ring, tile)
                canvas.polygon(pixels, palette["land" if index == 0 else "sea"])
                canvas.line(pixels, palette["coast"], 2 * SUPERSAMPLING_FACTOR, "curve")

    def _draw_roads(self, canvas: ImageDraw.ImageDraw, tile: Tile, palette: Palette) -> None:
        width = (tile.zoom - MIN_ROAD_ZOOM + 2) * SUPERSAMPLING_FACTOR
        for road in self._roads.geometries[self._roads.query(create_clip_box(tile))]:
            canvas.line(convert_to_pixels(road, tile), palette["road"], width, "curve")

    def _draw_labels(self, canvas: ImageDraw.ImageDraw, tile: Tile, palette: Palette) -> None:
        clip_box = create_clip_box(tile)
        for label, box in self._labels_by_zoom[tile.zoom]:
            if box.intersects(clip_box):
                canvas.text(
                    convert_to_pixels(box.centroid, tile)[0],
                    label.text,
                    fill=palette[label.kind],
                    font=load_font(LABEL_STYLES[label.kind].font_pixels * SUPERSAMPLING_FACTOR),
                    anchor="mm",
                    stroke_width=2 * SUPERSAMPLING_FACTOR,
                    stroke_fill=palette["sea" if label.kind == "water" else "land"],
                )
