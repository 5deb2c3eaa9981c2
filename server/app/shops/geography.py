"""Derives a shop's side from its pin, using the polygons that tools/map builds."""

import json
from functools import cache
from pathlib import Path

import shapely
from shapely.affinity import scale
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from app.shops.models import CitySide

SIDES_PATH = Path(__file__).with_name("city_sides.geojson")
# The coastline is accurate to about 50 m, and piers extend beyond it.
MAX_DISTANCE_METERS = 200
METERS_PER_LAT_DEGREE = 111_050
METERS_PER_LNG_DEGREE = 84_130


def convert_to_meters(geometry: BaseGeometry) -> BaseGeometry:
    return scale(geometry, METERS_PER_LNG_DEGREE, METERS_PER_LAT_DEGREE, origin=(0, 0))


@cache
def load_side_polygons() -> dict[CitySide, BaseGeometry]:
    return {
        CitySide(feature["properties"]["side"]): convert_to_meters(shape(feature["geometry"]))
        for feature in json.loads(SIDES_PATH.read_bytes())["features"]
    }


def derive_city_side(lat: float, lng: float) -> CitySide | None:
    """Return the nearer side, or None for a point at sea or outside Istanbul."""
    point = convert_to_meters(shapely.Point(lng, lat))
    distance, side = min(
        (polygon.distance(point), side) for side, polygon in load_side_polygons().items()
    )
    return side if distance <= MAX_DISTANCE_METERS else None
