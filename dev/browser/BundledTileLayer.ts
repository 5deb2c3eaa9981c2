import { Asset } from 'expo-asset';
import { type Unzipped, unzipSync } from 'fflate';
import { type Coords, GridLayer } from 'leaflet';

import { TILE_ARCHIVES } from '../../src/services/tileArchives';
import type { ColorScheme } from '../../src/theme/colors';

/** Draws tiles from the bundled archive. Like the phone, it magnifies where a tile is missing. */
export class BundledTileLayer extends GridLayer {
  private readonly objectUrls = new Map<string, string>();

  static async loadArchive(colorScheme: ColorScheme): Promise<BundledTileLayer> {
    const response = await fetch(Asset.fromModule(TILE_ARCHIVES[colorScheme]).uri);
    return new BundledTileLayer(unzipSync(new Uint8Array(await response.arrayBuffer())));
  }

  constructor(private readonly archive: Unzipped) {
    super();
  }

  protected override createTile({ x, y, z }: Coords): HTMLElement {
    const tile = document.createElement('div');
    for (let levelCount = 0; levelCount <= z; levelCount += 1) {
      const url = this.getObjectUrl(`${z - levelCount}/${x >> levelCount}/${y >> levelCount}`);
      if (!url) continue;
      const scale = 2 ** levelCount;
      const size = this.getTileSize().x;
      tile.style.background = `url(${url}) ${-(x % scale) * size}px ${-(y % scale) * size}px / ${scale * size}px`;
      break;
    }
    return tile;
  }

  private getObjectUrl(path: string): string | undefined {
    const bytes = this.archive[path];
    if (bytes && !this.objectUrls.has(path))
      this.objectUrls.set(path, URL.createObjectURL(new Blob([bytes.slice()])));
    return this.objectUrls.get(path);
  }
}
