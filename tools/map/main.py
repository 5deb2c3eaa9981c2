"""Builds the app's map tiles and the server's side polygons: `npm run generate:map`."""

import json
from argparse import ArgumentParser
from pathlib import Path

from tools.map import sources
from tools.map.archive import ZOOMS, write_archive
from tools.map.renderer import PALETTES, TileRenderer
from tools.map.sides import build_side_collection

# Equal to MAP_BOUNDS in src/services/map.ts.
PROVINCE_BOUNDS = (27.95, 40.78, 29.95, 41.55)
# Covers the margin tiles of the lowest zoom.
LAND_BOUNDS = (23.0, 37.0, 34.5, 45.0)
TILE_DIRECTORY = sources.PROJECT_DIRECTORY / "assets/map"
SIDES_PATH = sources.PROJECT_DIRECTORY / "server/app/shops/city_sides.geojson"


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--roads", type=Path, help="GeoJSON file of OpenStreetMap roads to draw")
    roads_path = parser.parse_args().roads

    roads = sources.load_bridges() + (sources.load_roads(roads_path) if roads_path else [])
    land = sources.load_land(LAND_BOUNDS)
    settlements = sources.load_settlements()
    SIDES_PATH.write_text(
        json.dumps(build_side_collection(land, settlements), separators=(",", ":"))
    )

    renderer = TileRenderer(land, roads, sources.load_labels(settlements), ZOOMS)
    for theme, palette in PALETTES.items():
        output_path = TILE_DIRECTORY / f"tiles-{theme}.zip"
        write_archive(renderer, palette, PROVINCE_BOUNDS, output_path)
        print(f"{output_path.name}: {output_path.stat().st_size / 1e6:.1f} MB")


if __name__ == "__main__":
    main()
