"""Splits Istanbul's land into its European and Anatolian sides."""

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from tools.map.sources import Settlement

EUROPEAN_POINT = shapely.Point(28.9681, 41.0106)
ANATOLIAN_POINT = shapely.Point(29.0285, 40.9890)
# About 3 km. The nearest settlement only approximates the province's border.
PROVINCE_MARGIN_DEGREES = 0.03
# About 10 m.
PRECISION_DEGREES = 0.0001


def estimate_province(settlements: list[Settlement]) -> BaseGeometry:
    """Return the area in which the nearest settlement belongs to Istanbul, plus a margin."""
    all_points = shapely.MultiPoint([(item.lng, item.lat) for item in settlements])
    istanbul_points = shapely.MultiPoint(
        [(item.lng, item.lat) for item in settlements if item.is_in_istanbul]
    )
    cells = shapely.get_parts(shapely.voronoi_polygons(all_points))
    return shapely.union_all(cells[shapely.intersects(cells, istanbul_points)]).buffer(
        PROVINCE_MARGIN_DEGREES
    )


def build_side_collection(land: BaseGeometry, settlements: list[Settlement]) -> dict[str, object]:
    """Return a GeoJSON FeatureCollection. An island belongs to the nearer mainland."""
    parts = shapely.get_parts(land.intersection(estimate_province(settlements)))
    [europe] = parts[shapely.contains(parts, EUROPEAN_POINT)]
    [anatolia] = parts[shapely.contains(parts, ANATOLIAN_POINT)]
    is_european = shapely.distance(parts, europe) < shapely.distance(parts, anatolia)

    features = []
    for side, side_parts in (("european", parts[is_european]), ("anatolian", parts[~is_european])):
        outline = shapely.union_all(side_parts).simplify(PRECISION_DEGREES)
        geometry = mapping(shapely.set_precision(outline, PRECISION_DEGREES))
        features.append({"type": "Feature", "properties": {"side": side}, "geometry": geometry})
    return {"type": "FeatureCollection", "features": features}
