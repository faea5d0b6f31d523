import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { unwrapLongitude } from '@fitness/domain/map';
import type { Feature } from '@maplibre/vt-pbf';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import createTileIndex from 'geojson-vt';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, Polygon, Topology } from 'topojson-specification';

import { encodeTile, TILE_EXTENT, type TileSource } from './vector-tile';

const TOPOLOGY_MODULE = 'world-atlas/countries-10m.json';

/** Keeps the data's full precision, and bounds the index at 5,461 tiles. */
const MAX_ZOOM = 6;

/** Covers the tile, below the land. */
const SEA_FEATURE: Feature = {
  type: 3,
  tags: {},
  geometry: [
    [
      [0, 0],
      [TILE_EXTENT, 0],
      [TILE_EXTENT, TILE_EXTENT],
      [0, TILE_EXTENT],
      [0, 0],
    ],
  ],
};

type WorldTopology = Topology<{ countries: GeometryCollection }>;

/** The data is spherical: a line that crosses the antimeridian jumps by 360 degrees there. */
function unwrapLine(line: Position[]): Position[] {
  let previousLng = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}

/** Antarctica's coast circles the globe, so its ring is closed through the South Pole. */
function unwrapRing(ring: Position[]): Position[] {
  const line = unwrapLine(ring);
  const [firstLng = 0, firstLat = 0] = line[0] ?? [];
  const [lastLng = 0] = line.at(-1) ?? [];
  if (Math.abs(lastLng - firstLng) < 180) return line;
  return [...line, [lastLng, -90], [firstLng, -90], [firstLng, firstLat]];
}

/** Returns a tile index for each layer, with the names and tags of the Protomaps schema. */
async function createLayerIndexes() {
  const path = createRequire(import.meta.url).resolve(TOPOLOGY_MODULE);
  const topology = JSON.parse(await readFile(path, 'utf8')) as WorldTopology;
  const { countries } = topology.objects;
  const land = merge(topology, countries.geometries as Polygon[]);
  const borders = mesh(topology, countries, (first, second) => first !== second);
  const createIndex = (geometry: MultiPolygon | MultiLineString, properties: object) =>
    createTileIndex(
      { type: 'Feature', geometry, properties },
      { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: TILE_EXTENT },
    );
  return {
    earth: createIndex(
      { ...land, coordinates: land.coordinates.map((rings) => rings.map(unwrapRing)) },
      { kind: 'earth' },
    ),
    boundaries: createIndex(
      { ...borders, coordinates: borders.coordinates.map(unwrapLine) },
      { kind: 'country', kind_detail: 2 },
    ),
  };
}

/** Creates a source of land and borders from Natural Earth. The data loads on first use. */
export function createWorldOutline(): TileSource {
  let layerIndexes: ReturnType<typeof createLayerIndexes> | undefined;
  return {
    async readTile({ z, x, y }) {
      if (z > MAX_ZOOM) return null;
      layerIndexes ??= createLayerIndexes();
      const layers = Object.entries(await layerIndexes).map(([name, index]) => {
        // The library's types give every geometry the shape of a point feature's.
        const features = (index.getTile(z, x, y)?.features ?? []) as Feature[];
        return [name, { features }] as const;
      });
      return encodeTile({ sea: { features: [SEA_FEATURE] }, ...Object.fromEntries(layers) });
    },
  };
}
