import { Compression, TileType, zxyToTileId } from 'pmtiles';

import type { TileAddress } from '../../apps/server/src/features/tiles/vector-tile';

const HEADER_LENGTH = 127;
const SPEC_VERSION = 3;

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

/** Returns a PMTiles archive of gzipped vector `tiles`, with an uncompressed root directory. */
export function createTileArchive(tiles: (TileAddress & { data: Buffer })[]): Buffer {
  const entries = tiles
    .map(({ z, x, y, data }) => ({ tileId: zxyToTileId(z, x, y), data }))
    .sort((first, second) => first.tileId - second.tileId);

  const varints = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    // Run lengths, byte lengths, and offsets, of which 0 means "after the previous tile".
    ...entries.map(() => 1),
    ...entries.map(({ data }) => data.length),
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  const directory = Buffer.from(varints.flatMap(encodeVarint));

  const zooms = tiles.map((tile) => tile.z);
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles');
  header.writeUInt8(SPEC_VERSION, 7);
  header.writeUInt32LE(HEADER_LENGTH, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_LENGTH + directory.length, 56);
  header.set(
    [Compression.None, Compression.Gzip, TileType.Mvt, Math.min(...zooms), Math.max(...zooms)],
    97,
  );
  return Buffer.concat([header, directory, ...entries.map(({ data }) => data)]);
}
