import { open } from 'node:fs/promises';

import { Compression, PMTiles, SharedPromiseCache, type Source, TileType } from 'pmtiles';

import { compress, type TileSource } from './vector-tile';

export interface TileArchive extends TileSource {
  maxZoom: number;
  /** Changes when the file is replaced. */
  version: string;
  close(): Promise<void>;
}

/** Opens the PMTiles archive at `path`, which must hold vector tiles, gzipped or uncompressed. */
export async function openTileArchive(path: string): Promise<TileArchive> {
  const file = await open(path);
  const source: Source = {
    getKey: () => path,
    async getBytes(offset, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  };
  // The cache decompresses directories by itself. Tiles stay compressed for the response.
  const archive = new PMTiles(source, new SharedPromiseCache(), async (bytes) => bytes);

  try {
    const { tileType, tileCompression, minZoom, maxZoom } = await archive.getHeader();
    const isGzipped = tileCompression === Compression.Gzip;
    if (tileType !== TileType.Mvt || !(isGzipped || tileCompression === Compression.None)) {
      throw new Error(`unsupported tileType ${tileType} or tileCompression ${tileCompression}`);
    }
    const { size, mtimeMs } = await file.stat();
    return {
      maxZoom,
      version: `${size}-${mtimeMs}`,
      async readTile({ z, x, y }) {
        const tile = z >= minZoom && z <= maxZoom ? await archive.getZxy(z, x, y) : undefined;
        if (!tile) return null;
        return isGzipped ? Buffer.from(tile.data) : compress(tile.data);
      },
      close: () => file.close(),
    };
  } catch (cause) {
    await file.close();
    throw new Error(`${path} is not a PMTiles archive of gzipped vector tiles`, { cause });
  }
}
