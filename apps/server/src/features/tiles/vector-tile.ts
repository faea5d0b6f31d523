import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import type { BoundingBox, Point } from 'lineclip';
import Pbf from 'pbf';

export const TILE_EXTENT = 4096;

export const compress = promisify(gzip);
export const decompress = promisify(gunzip);

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface TileSource {
  /** Returns a gzipped Mapbox Vector Tile, or null if the source has none at `address`. */
  readTile(address: TileAddress): Promise<Buffer | null>;
}

/** A point, a line or a ring. The tile spans 0 to `TILE_EXTENT` on both axes. */
interface GeometryPart {
  points: Point[];
  boundingBox: BoundingBox;
}

export interface DecodedFeature {
  id: number | undefined;
  type: number;
  tags: Record<string, unknown>;
  parts: GeometryPart[];
}

export type DecodedTile = { name: string; features: DecodedFeature[] }[];

function decodePart(part: readonly { x: number; y: number }[], scale: number): GeometryPart {
  const points = part.map(({ x, y }): Point => [x * scale, y * scale]);
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { points, boundingBox: [minX, minY, maxX, maxY] };
}

export async function decodeTile(tile: Buffer): Promise<DecodedTile> {
  const { layers } = new VectorTile(new Pbf(await decompress(tile)));
  return Object.values(layers).map((layer) => {
    const scale = TILE_EXTENT / layer.extent;
    const features = Array.from({ length: layer.length }, (_, featureIndex) => {
      const feature = layer.feature(featureIndex);
      const parts = feature.loadGeometry().map((part) => decodePart(part, scale));
      return { id: feature.id, type: feature.type, tags: feature.properties, parts };
    });
    return { name: layer.name, features };
  });
}

export function encodeTile(layers: Record<string, { features: Feature[] }>): Promise<Buffer> {
  return compress(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
