import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';

/** A MapLibre style. Only the properties that the app reads are declared. */
const mapStyleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), z.looseObject({ attribution: z.string() })),
  layers: z.array(z.looseObject({ id: z.string() })),
});
export type MapStyle = z.infer<typeof mapStyleSchema>;

/** The lowest layer of every style. It shows where a tile is missing or empty. */
export const BACKGROUND_LAYER = {
  id: 'background',
  type: 'background',
  paint: { 'background-color': '#15191e' },
};

/** Needs no request, so routes and markers also draw offline. */
export const BLANK_MAP_STYLE: MapStyle = { version: 8, sources: {}, layers: [BACKGROUND_LAYER] };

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
