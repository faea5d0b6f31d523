import { ApiError } from '@fitness/domain/api';
import { getMapStyleEndpoint, MAP_ZOOM_RANGE } from '@fitness/domain/map';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { createMapStyle } from './style';
import { openTileStore } from './tile-store';
import { decompress } from './vector-tile';

const BASE_PATH = '/v1/basemap';
const STYLE_CACHE_CONTROL = 'private, max-age=300';
const ASSET_CACHE_CONTROL = 'public, max-age=604800';

const tileIndexSchema = z.coerce.number().int().min(0);

const tileParamsSchema = z
  .object({ z: tileIndexSchema.max(MAP_ZOOM_RANGE.max), x: tileIndexSchema, y: tileIndexSchema })
  .refine((address) => Math.max(address.x, address.y) < 2 ** address.z, {
    message: 'x and y must be less than 2^z',
  });

// These patterns admit no path separator and no `..`.
const glyphParamsSchema = z.object({
  fontStack: z.string().regex(/^[\w ,-]{1,100}$/),
  range: z.string().regex(/^\d{1,7}-\d{1,7}$/),
});
const spriteParamsSchema = z.object({
  fileName: z.string().regex(/^[a-z]{1,20}(@2x)?\.(json|png)$/),
});

async function sendTile(request: FastifyRequest, reply: FastifyReply, tile: Buffer) {
  reply.type('application/vnd.mapbox-vector-tile');
  if (!request.headers['accept-encoding']?.includes('gzip')) return decompress(tile);
  reply.header('content-encoding', 'gzip');
  return tile;
}

/** The routes are public: map libraries fetch without a token, and so no tile names a user. */
export async function registerTilesRoutes(router: Router, context: ServerContext): Promise<void> {
  const { PUBLIC_URL, TILE_DIRECTORY } = context.config;
  const app = router.app.withTypeProvider<ZodTypeProvider>();
  const store = await openTileStore(TILE_DIRECTORY);
  app.addHook('onClose', () => store.close());

  const { path, summary, response } = getMapStyleEndpoint;
  app.get(path, { schema: { summary, response: { 200: response } } }, async (request, reply) => {
    const origin = PUBLIC_URL?.replace(/\/$/, '') ?? `${request.protocol}://${request.host}`;
    reply.header('cache-control', STYLE_CACHE_CONTROL);
    return createMapStyle(store, origin + BASE_PATH);
  });

  // With its own counter, panning a map cannot use up the limit of the other routes.
  const config = { rateLimit: {} };

  app.get(
    `${BASE_PATH}/tiles/:z/:x/:y.mvt`,
    { config, schema: { summary: 'Get a vector tile', params: tileParamsSchema } },
    async (request, reply) => {
      const etag = `W/"${store.version}"`;
      const headers = { etag, 'cache-control': ASSET_CACHE_CONTROL, vary: 'accept-encoding' };
      if (request.headers['if-none-match'] === etag) return reply.headers(headers).code(304).send();
      const tile = await store.getTile(request.params);
      return sendTile(request, reply.headers(headers), tile);
    },
  );

  app.get(
    `${BASE_PATH}/fonts/:fontStack/:range.pbf`,
    { config, schema: { summary: 'Get a range of glyphs', params: glyphParamsSchema } },
    async ({ params }, reply) => {
      const glyphs = await store.readAsset('fonts', params.fontStack, `${params.range}.pbf`);
      reply.type('application/x-protobuf').header('cache-control', ASSET_CACHE_CONTROL);
      // An error would fail every tile that has a label in this range. An empty range does not.
      return glyphs ?? Buffer.alloc(0);
    },
  );

  app.get(
    `${BASE_PATH}/sprites/:fileName`,
    { config, schema: { summary: 'Get a sprite sheet or its index', params: spriteParamsSchema } },
    async ({ params: { fileName } }, reply) => {
      const sprite = await store.readAsset('sprites', fileName);
      if (!sprite) throw new ApiError(404, 'not_found', `sprite ${fileName} does not exist`);
      reply.type(fileName.endsWith('.png') ? 'image/png' : 'application/json');
      reply.header('cache-control', ASSET_CACHE_CONTROL);
      return sprite;
    },
  );
}
