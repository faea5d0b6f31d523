import type { Feature } from '@maplibre/vt-pbf';
import { type BoundingBox, clipPolygon, clipPolyline, type Point } from 'lineclip';

import {
  type DecodedFeature,
  type DecodedTile,
  encodeTile,
  type TileAddress,
  TILE_EXTENT,
} from './vector-tile';

const POINT_TYPE = 1;
const LINE_TYPE = 2;
const POLYGON_TYPE = 3;

/** Geometry extends this far beyond the tile, so that wide lines join without a seam. */
const BUFFER_FRACTION = 1 / 32;

export function getAncestorAddress({ z, x, y }: TileAddress, ancestorZ: number): TileAddress {
  const scale = 2 ** (z - ancestorZ);
  return { z: ancestorZ, x: Math.floor(x / scale), y: Math.floor(y / scale) };
}

function doBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

function clipRing(ring: Point[], box: BoundingBox): Point[][] {
  const points = clipPolygon(ring, box);
  // The encoder expects a ring to end with its first point.
  return points.length >= 3 ? [points.concat(points.slice(0, 1))] : [];
}

/** Returns what remains of `feature` within `box`: one feature or none. */
function clipFeature(
  { id, type, tags, parts }: DecodedFeature,
  box: BoundingBox,
  transform: (point: Point) => Point,
): Feature[] {
  const nearParts = parts.filter((part) => doBoxesIntersect(part.boundingBox, box));
  if (nearParts.length === 0) return [];
  if (type === POINT_TYPE) {
    return [{ id, type, tags, geometry: nearParts.flatMap((part) => part.points.map(transform)) }];
  }
  const isLine = type === LINE_TYPE;
  const geometry = nearParts
    .flatMap(({ points }) => (isLine ? clipPolyline : clipRing)(points, box))
    .map((points) => points.map(transform));
  return geometry.length > 0
    ? [{ id, type: isLine ? LINE_TYPE : POLYGON_TYPE, tags, geometry }]
    : [];
}

/** Creates the tile at `address` by enlarging its part of `ancestor`, a tile of `ancestorZ`. */
export function overzoomTile(
  ancestor: DecodedTile,
  ancestorZ: number,
  address: TileAddress,
): Promise<Buffer> {
  const scale = 2 ** (address.z - ancestorZ);
  const size = TILE_EXTENT / scale;
  const left = (address.x % scale) * size;
  const top = (address.y % scale) * size;
  const buffer = size * BUFFER_FRACTION;
  const box: BoundingBox = [left - buffer, top - buffer, left + size + buffer, top + size + buffer];
  const transformPoint = ([x, y]: Point): Point => [
    Math.round((x - left) * scale),
    Math.round((y - top) * scale),
  ];

  const layers = ancestor.flatMap((layer) => {
    const features = layer.features.flatMap((feature) => clipFeature(feature, box, transformPoint));
    return features.length > 0 ? [[layer.name, { features }] as const] : [];
  });
  return encodeTile(Object.fromEntries(layers));
}
