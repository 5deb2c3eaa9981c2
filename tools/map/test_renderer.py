import json

import shapely
from PIL import ImageColor

from tools.map.labels import position_labels
from tools.map.projection import list_tiles
from tools.map.renderer import PALETTES, TileRenderer
from tools.map.sources import Label, load_roads

PALETTE = PALETTES["light"]
[TILE] = list_tiles((28.97, 41.01, 28.97, 41.01), zoom=14)


def list_drawn_layers(land, roads=()):
    image = TileRenderer(land, roads, [], [TILE.zoom]).render_tile(TILE, PALETTE)
    colors = {color for _, color in image.getcolors()}
    return {layer for layer, color in PALETTE.items() if ImageColor.getrgb(color) in colors}


def test_inland_tile_has_only_land():
    assert list_drawn_layers(shapely.box(28, 40, 30, 42)) == {"land"}


def test_coastal_tile_has_land_sea_and_coast():
    assert list_drawn_layers(shapely.box(28, 40, 28.97, 42)) == {"land", "sea", "coast"}


def test_roads_of_a_geojson_file_are_drawn(tmp_path):
    geometries = [
        {"type": "MultiLineString", "coordinates": [[[28.9, 41.01], [29.0, 41.01]]]},
        {"type": "Point", "coordinates": [28.97, 41.01]},
    ]
    features = [{"type": "Feature", "properties": {}, "geometry": item} for item in geometries]
    roads_path = tmp_path / "roads.geojson"
    roads_path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))

    layers = list_drawn_layers(shapely.box(28, 40, 30, 42), load_roads(roads_path))

    assert layers == {"land", "road"}


def test_later_label_is_dropped_where_two_collide():
    labels = [Label("Fatih", "district", 28.94, 41.02), Label("Balat", "district", 28.941, 41.02)]

    assert [item.label.text for item in position_labels(labels, zoom=12)] == ["Fatih"]
