import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import type { ColorScheme } from '../../theme/colors';
import { TILE_ARCHIVES } from '../tileArchives';

const FILES_PER_BATCH = 50;

async function extractArchive(colorScheme: ColorScheme): Promise<string> {
  const asset = Asset.fromModule(TILE_ARCHIVES[colorScheme]);
  // The hash gives the tiles of a new release a directory of their own.
  const directory = new Directory(Paths.cache, `map-tiles-${colorScheme}-${asset.hash}`);
  const completionMarker = new File(directory, 'complete');
  if (completionMarker.exists) return directory.uri;

  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Tile archive ${asset.name} has no localUri`);
  const entries = Object.entries(unzipSync(await new File(localUri).bytes()));
  for (const [index, [path, bytes]] of entries.entries()) {
    const file = new File(directory, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // The writes are synchronous; yielding keeps the interface responsive.
    if (index % FILES_PER_BATCH === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  completionMarker.create();
  return directory.uri;
}

const runningExtractions: Partial<Record<ColorScheme, Promise<string>>> = {};

/** Resolves to the URI of a directory of `{z}/{x}/{y}` tiles, extracting them on first use. */
export function extractTiles(colorScheme: ColorScheme): Promise<string> {
  runningExtractions[colorScheme] ??= extractArchive(colorScheme).finally(
    () => delete runningExtractions[colorScheme],
  );
  return runningExtractions[colorScheme];
}
