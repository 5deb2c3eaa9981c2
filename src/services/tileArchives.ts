import darkTiles from '../../assets/map/tiles-dark.zip';
import lightTiles from '../../assets/map/tiles-light.zip';
import type { ColorScheme } from '../theme/colors';

/** Zips of `{z}/{x}/{y}` PNG tiles, built by tools/map. */
export const TILE_ARCHIVES: Record<ColorScheme, number> = { light: lightTiles, dark: darkTiles };
