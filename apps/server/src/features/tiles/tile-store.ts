import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LRUCache } from 'lru-cache';

import { openTileArchive } from './archive';
import { getAncestorAddress, overzoomTile } from './overzoom';
import {
  type DecodedTile,
  decodeTile,
  encodeTile,
  type TileAddress,
  type TileSource,
} from './vector-tile';
import { createWorldOutline } from './world-outline';

const MAX_CACHED_TILE_BYTES = 32 * 1024 * 1024;
/** Counted before decoding, which takes about 100 times the memory. */
const MAX_CACHED_ANCESTOR_BYTES = 1024 * 1024;

/** From this zoom on, the coastline of a coarser tile is wrong by many pixels. */
const MIN_DETAIL_ZOOM = 10;
/** Increase it when the same archives give different tiles, to invalidate cached ones. */
const TILE_FORMAT_VERSION = 2;

export interface TileStore {
  /** Changes when an archive is added, replaced or removed. */
  version: string;
  maxZoom: number;
  hasArchives: boolean;
  hasGlyphs: boolean;
  hasSprites: boolean;
  /** Returns a gzipped vector tile. It is empty where the store has no detail. */
  getTile(address: TileAddress): Promise<Buffer>;
  /** Returns the file at the validated `pathSegments` within the store, or null. */
  readAsset(...pathSegments: string[]): Promise<Buffer | null>;
  close(): Promise<void>;
}

/** Returns the tile at `address` or else its closest ancestor, from the first source with one. */
async function findClosestTile(sources: readonly TileSource[], address: TileAddress) {
  const minZoom = address.z >= MIN_DETAIL_ZOOM ? MIN_DETAIL_ZOOM : 0;
  for (let z = address.z; z >= minZoom; z -= 1) {
    const ancestorAddress = getAncestorAddress(address, z);
    for (const source of sources) {
      const tile = await source.readTile(ancestorAddress);
      if (tile) return { tile, address: ancestorAddress };
    }
  }
  return null;
}

function getCacheKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** Combines `archives` and the world outline into one pyramid. */
function createTileReader(archives: readonly TileSource[], worldOutline: TileSource) {
  const tiles = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHED_TILE_BYTES,
    sizeCalculation: (tile) => Math.max(1024, tile.length),
  });
  const ancestors = new LRUCache<string, DecodedTile>({ maxSize: MAX_CACHED_ANCESTOR_BYTES });

  async function createTile(address: TileAddress): Promise<Buffer> {
    const closest =
      (await findClosestTile(archives, address)) ??
      (await findClosestTile([worldOutline], address));
    if (!closest) return encodeTile({});
    if (closest.address.z === address.z) return closest.tile;

    const key = getCacheKey(closest.address);
    const ancestor = ancestors.get(key) ?? (await decodeTile(closest.tile));
    ancestors.set(key, ancestor, { size: closest.tile.length });
    return overzoomTile(ancestor, closest.address.z, address);
  }

  return async (address: TileAddress) => {
    const key = getCacheKey(address);
    const tile = tiles.get(key) ?? (await createTile(address));
    tiles.set(key, tile);
    return tile;
  };
}

/** Opens the store in `directory`. Without one, the store holds the world outline alone. */
export async function openTileStore(directory: string | undefined): Promise<TileStore> {
  const entryNames = directory === undefined ? [] : (await readdir(directory)).sort();
  const getPath = (...pathSegments: string[]) => join(directory ?? '', ...pathSegments);
  const archiveNames = entryNames.filter((name) => name.endsWith('.pmtiles'));
  const archives = await Promise.all(archiveNames.map((name) => openTileArchive(getPath(name))));
  const worldOutline = createWorldOutline();

  return {
    version: createHash('sha256')
      .update([TILE_FORMAT_VERSION, ...archives.map((archive) => archive.version)].join())
      .digest('hex')
      .slice(0, 12),
    maxZoom: Math.max(MIN_DETAIL_ZOOM, ...archives.map((archive) => archive.maxZoom)),
    hasArchives: archives.length > 0,
    hasGlyphs: entryNames.includes('fonts'),
    hasSprites: entryNames.includes('sprites'),
    getTile: createTileReader(archives, worldOutline),
    async readAsset(...pathSegments) {
      if (directory === undefined) return null;
      return readFile(getPath(...pathSegments)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      });
    },
    async close() {
      await Promise.all(archives.map((archive) => archive.close()));
    },
  };
}
