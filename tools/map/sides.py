"""Splits Istanbul's land into its European and Anatolian sides."""

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from tools.map.sources import Settlement

EUROPEAN_POINT = shapely.Point(28.9681, 41.0106)
ANATOLIAN_POINT = shapely.Point(29.0285, 40.9890)
# The nearest settlement only approximates the province's border.
PROVINCE_MARGIN_KM = 3
# Of longitude and latitude, at Istanbul.
KM_PER_DEGREE = (84.13, 111.05)
# About 10 m.
PRECISION_DEGREES = 0.0001


def estimate_province(settlements: list[Settlement]) -> BaseGeometry:
    """Return the area in which the nearest settlement belongs to Istanbul, plus a margin."""
    locations = shapely.MultiPoint([(item.lng, item.lat) for item in settlements])
    points = shapely.transform(locations, lambda degrees: degrees * KM_PER_DEGREE)
    is_in_istanbul = [item.is_in_istanbul for item in settlements]
    istanbul_points = shapely.union_all(shapely.get_parts(points)[is_in_istanbul])
    cells = shapely.get_parts(shapely.voronoi_polygons(points))
    province = shapely.union_all(cells[shapely.intersects(cells, istanbul_points)])
    return shapely.transform(province.buffer(PROVINCE_MARGIN_KM), lambda km: km / KM_PER_DEGREE)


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
