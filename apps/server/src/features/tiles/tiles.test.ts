import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getMapStyleEndpoint, projectToWorld } from '@fitness/domain/map';
import type { Point } from 'lineclip';
import { afterAll, describe, expect, it } from 'vitest';

import { createTileArchive } from '../../../../../test/server/create-tile-archive';
import { setUpTestServer, type TestServer } from '../../../../../test/server/test-server';
import { openTileArchive } from './archive';
import { decodeTile, encodeTile, TILE_EXTENT } from './vector-tile';

const GZIP_HEADERS = { 'accept-encoding': 'gzip' };

/** A tile whose left half is land named `name`, with a place at the center of its top left quarter. */
function createTile(name: string): Promise<Buffer> {
  const half = TILE_EXTENT / 2;
  const ring: Point[] = [
    [0, 0],
    [half, 0],
    [half, TILE_EXTENT],
    [0, TILE_EXTENT],
    [0, 0],
  ];
  return encodeTile({
    earth: { features: [{ type: 3, tags: { name }, geometry: [ring] }] },
    places: { features: [{ type: 1, tags: { name }, geometry: [[half / 2, half / 2]] }] },
  });
}

async function getLayers({ app }: TestServer, address: string) {
  const url = `/v1/basemap/tiles/${address}.mvt`;
  const layers = await decodeTile((await app.inject({ url, headers: GZIP_HEADERS })).rawPayload);
  return Object.fromEntries(layers.map(({ name, features }) => [name, features]));
}

describe('with a tile store', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'tile-store-'));
  afterAll(() => rm(directory, { recursive: true }));
  const files = {
    'west.pmtiles': createTileArchive([{ z: 1, x: 0, y: 0, data: await createTile('west') }]),
    'city.pmtiles': createTileArchive([
      { z: 8, x: 0, y: 0, data: await createTile('city') },
      { z: 10, x: 0, y: 0, data: await createTile('street') },
    ]),
    'fonts/Noto Sans Regular/0-255.pbf': 'glyphs',
    'sprites/dark@2x.json': '{}',
    'secret.pbf': 'secret',
  };
  await mkdir(join(directory, 'fonts/Noto Sans Regular'), { recursive: true });
  await mkdir(join(directory, 'sprites'));
  for (const [path, content] of Object.entries(files))
    await writeFile(join(directory, path), content);
  const environment = { TILE_DIRECTORY: directory, PUBLIC_URL: 'https://api.example.test/' };
  const server = await setUpTestServer({ environment });
  const requestPath = (path: string, headers = {}) =>
    server.app.inject({ url: `/v1/basemap/${path}`, headers });

  it.each([
    ['1/0/0', 'west'],
    ['8/0/0', 'city'],
    ['9/0/0', 'city'],
    ['12/0/0', 'street'],
    ['8/1/0', 'west'],
  ])('takes tile %s from the archive with the closest zoom: %s', async (address, expectedName) => {
    const { earth } = await getLayers(server, address);

    expect(earth?.map((feature) => feature.tags.name)).toEqual([expectedName]);
  });

  it('keeps the position of a point beyond the maximum zoom', async () => {
    const { places } = await getLayers(server, '9/0/0');

    expect(places?.[0]?.parts[0]?.points).toEqual([[TILE_EXTENT / 2, TILE_EXTENT / 2]]);
  });

  it('clips an enlarged polygon to the tile and its buffer', async () => {
    const { earth } = await getLayers(server, '18/50/50');

    expect(earth?.[0]?.parts[0]?.boundingBox).toEqual([
      -128,
      -128,
      TILE_EXTENT + 128,
      TILE_EXTENT + 128,
    ]);
  });

  it('omits the features outside an enlarged tile', async () => {
    expect(await getLayers(server, '12/3/0')).toEqual({});
  });

  it('serves an empty street-level tile where the archives hold only coarse tiles', async () => {
    expect(await getLayers(server, '10/0/1')).toEqual({});
  });

  it('serves a style whose every URL is on this server', async () => {
    const urls = JSON.stringify(await server.anonymous.call(getMapStyleEndpoint)).match(
      /\w+:\/\/[^{"]+/g,
    );

    expect(urls?.toSorted()).toEqual([
      'https://api.example.test/v1/basemap/fonts/',
      'https://api.example.test/v1/basemap/sprites/dark',
      'https://api.example.test/v1/basemap/tiles/',
    ]);
  });

  it('credits OpenStreetMap', async () => {
    const { sources } = await server.anonymous.call(getMapStyleEndpoint);

    expect(sources.basemap?.attribution).toBe('© OpenStreetMap');
  });

  it('lets caches keep a tile', async () => {
    expect((await requestPath('tiles/8/0/0.mvt')).headers['cache-control']).toBe(
      'public, max-age=604800',
    );
  });

  it('responds with 304 to a current ETag', async () => {
    const { etag } = (await requestPath('tiles/8/0/0.mvt')).headers;

    expect((await requestPath('tiles/8/0/0.mvt', { 'if-none-match': etag })).statusCode).toBe(304);
  });

  it('decompresses a tile for a client without gzip', async () => {
    expect((await requestPath('tiles/8/0/0.mvt')).body).toContain('city');
  });

  it.each([
    ['fonts/Noto%20Sans%20Regular/0-255.pbf', 'glyphs'],
    ['fonts/Noto%20Sans%20Regular/256-511.pbf', ''],
    ['sprites/dark@2x.json', '{}'],
  ])('responds to %s with "%s"', async (path, body) => {
    expect(await requestPath(path)).toMatchObject({ statusCode: 200, body });
  });

  it.each([
    'tiles/1/2/0.mvt',
    'tiles/19/0/0.mvt',
    'tiles/1/-1/0.mvt',
    'tiles/a/0/0.mvt',
    'fonts/..%2F/secret.pbf',
    'sprites/..%2Fsecret.pbf',
  ])('rejects %s', async (path) => {
    expect((await requestPath(path)).statusCode).toBe(400);
  });

  it('logs no tile address', async () => {
    await requestPath('tiles/15/17880/11975.mvt');

    expect(server.logLines.join()).not.toContain('17880/11975');
  });

  it('names a file that is not an archive', async () => {
    await expect(openTileArchive(join(directory, 'secret.pbf'))).rejects.toThrow(
      'secret.pbf is not a PMTiles archive',
    );
  });
});

describe('without a tile store', async () => {
  const server = await setUpTestServer();

  it.each([
    ['Bavaria', 48.1, 11.6, true],
    ['Chukotka, east of the antimeridian', 66.8, -178, true],
    ['Antarctica', -82, 60, true],
    ['the Norwegian Sea, level with Chukotka', 66.8, 0, false],
    ['the Atlantic, level with Fiji', -16.6, -20, false],
  ])('draws land in %s (%d, %d): %s', async (_name, lat, lng, isLand) => {
    const { x, y } = projectToWorld({ lat, lng });
    const layers = await getLayers(server, `9/${Math.floor(x * 512)}/${Math.floor(y * 512)}`);

    expect('earth' in layers).toBe(isLand);
  });

  it('serves an empty street-level tile on land', async () => {
    expect(await getLayers(server, '10/545/355')).toEqual({});
  });

  it('makes clients request street-level tiles instead of enlarging the outline', async () => {
    const { sources } = await server.anonymous.call(getMapStyleEndpoint);

    expect(sources.basemap?.maxzoom).toBe(10);
  });

  it('serves a style without labels, which would need glyphs', async () => {
    const { layers } = await server.anonymous.call(getMapStyleEndpoint);

    expect(new Set(layers.map((layer) => layer.type))).toEqual(
      new Set(['background', 'fill', 'line']),
    );
  });
});
