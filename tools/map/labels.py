"""Chooses the labels of each zoom level, so that none overlap."""

from functools import cache
from typing import NamedTuple

import shapely
from PIL import ImageFont

from tools.map.projection import TILE_PIXELS, project_point
from tools.map.sources import PROJECT_DIRECTORY, Label

FONT_PATH = (
    PROJECT_DIRECTORY / "node_modules/@expo-google-fonts/nunito-sans/700Bold/NunitoSans_700Bold.ttf"
)
LABEL_PADDING_PIXELS = 14


class LabelStyle(NamedTuple):
    min_zoom: int
    font_pixels: int


LABEL_STYLES = {
    "district": LabelStyle(min_zoom=8, font_pixels=25),
    "water": LabelStyle(min_zoom=8, font_pixels=21),
    "neighbourhood": LabelStyle(min_zoom=12, font_pixels=20),
}


class PositionedLabel(NamedTuple):
    label: Label
    # The padded extent of the text, in world coordinates.
    box: shapely.Polygon


@cache
def load_font(font_pixels: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, font_pixels)


def position_labels(labels: list[Label], zoom: int) -> list[PositionedLabel]:
    """Where two labels collide, the earlier one in `labels` is kept."""
    world_pixels = TILE_PIXELS * 2**zoom
    positioned_labels: list[PositionedLabel] = []
    for label in labels:
        min_zoom, font_pixels = LABEL_STYLES[label.kind]
        x, y = project_point(label.lng, label.lat)
        text_pixels = load_font(font_pixels).getlength(label.text)
        half_width = (text_pixels / 2 + LABEL_PADDING_PIXELS) / world_pixels
        half_height = (font_pixels / 2 + LABEL_PADDING_PIXELS) / world_pixels
        box = shapely.box(x - half_width, y - half_height, x + half_width, y + half_height)
        if zoom >= min_zoom and not any(box.intersects(other.box) for other in positioned_labels):
            positioned_labels.append(PositionedLabel(label, box))
    return positioned_labels
