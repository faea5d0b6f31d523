import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';

/** A MapLibre style. Only the properties that the app reads are declared. */
const mapStyleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), z.looseObject({ attribution: z.string() })),
  layers: z.array(z.looseObject({ id: z.string() })),
});
export type MapStyle = z.infer<typeof mapStyleSchema>;

export const getMapStyleEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/basemap/style.json',
  summary: 'Get the MapLibre style, which refers to tiles, glyphs and sprites on this server',
  isPublic: true,
  response: mapStyleSchema,
});

export function getAttribution(mapStyle: MapStyle): string {
  return Object.values(mapStyle.sources)
    .map((source) => source.attribution)
    .join(' · ');
}
