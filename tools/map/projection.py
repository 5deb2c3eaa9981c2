"""Web Mercator. World coordinates run from 0 to 1, eastwards and southwards."""

import math
from collections.abc import Iterator
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

TILE_PIXELS = 512

# West, south, east, north, in degrees.
Bounds = tuple[float, float, float, float]


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int


def project_point(lng: float, lat: float) -> tuple[float, float]:
    return (lng + 180) / 360, (1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2


def project_geometry(geometry: BaseGeometry) -> BaseGeometry:
    points = [project_point(lng, lat) for lng, lat in shapely.get_coordinates(geometry)]
    return shapely.set_coordinates(geometry, points) if points else geometry


def list_tiles(bounds: Bounds, zoom: int, margin_tile_count: int = 0) -> Iterator[Tile]:
    west, south, east, north = bounds
    left, top = (int(value * 2**zoom) for value in project_point(west, north))
    right, bottom = (int(value * 2**zoom) for value in project_point(east, south))
    for x in range(left - margin_tile_count, right + margin_tile_count + 1):
        for y in range(top - margin_tile_count, bottom + margin_tile_count + 1):
            yield Tile(zoom, x, y)
