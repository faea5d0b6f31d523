import { BACKGROUND_LAYER, type MapStyle } from '@fitness/domain/map';
import { DARK, type Flavor, layers } from '@protomaps/basemaps';

import type { TileStore } from './tile-store';

const SOURCE_ID = 'basemap';

const WATER = '#0a1f33';
const EARTH = '#171b21';
const LAND_USE = '#1b2027';
const PARK = '#163424';
const WOOD = '#15291f';
const PATH = '#2c343f';
const MINOR_ROAD = '#39424f';
const MAJOR_ROAD = '#4b5768';
const HIGHWAY = '#5d6b80';
const ROAD_LABEL = '#a7b2c0';

function assignColor(color: string, keys: readonly (keyof Flavor)[]): Partial<Flavor> {
  return Object.fromEntries(keys.map((key) => [key, color]));
}

const OUTLINE_KEYS = (Object.keys(DARK) as (keyof Flavor)[]).filter((key) =>
  /_(casing|halo)/.test(key),
);

const FLAVOR: Flavor = {
  ...DARK,
  water: WATER,
  ...assignColor(EARTH, ['earth', ...OUTLINE_KEYS]),
  ...assignColor(LAND_USE, ['hospital', 'industrial', 'school', 'pedestrian', 'military']),
  ...assignColor(LAND_USE, ['aerodrome', 'glacier', 'sand']),
  ...assignColor(PARK, ['park_a', 'park_b', 'wood_b']),
  ...assignColor(WOOD, ['wood_a', 'scrub_a', 'scrub_b', 'zoo']),
  ...assignColor(PATH, ['other', 'minor_service', 'bridges_other', 'pier', 'runway', 'beach']),
  ...assignColor(PATH, ['tunnel_other', 'tunnel_minor', 'tunnel_link', 'tunnel_major']),
  ...assignColor(MINOR_ROAD, ['minor_a', 'minor_b', 'bridges_minor', 'tunnel_highway', 'railway']),
  ...assignColor(MAJOR_ROAD, ['major', 'link', 'bridges_major', 'bridges_link']),
  ...assignColor(HIGHWAY, ['highway', 'bridges_highway']),
  ...assignColor(ROAD_LABEL, ['roads_label_minor', 'roads_label_major', 'subplace_label']),
  ...assignColor('#8793a3', ['country_label', 'state_label', 'address_label']),
  buildings: '#242a33',
  city_label: '#e1e7ee',
  ocean_label: '#6f9bc4',
  pois: undefined,
  landcover: {
    barren: LAND_USE,
    farmland: EARTH,
    forest: '#16231f',
    glacier: '#242a33',
    grassland: '#171f20',
    scrub: EARTH,
    urban_area: '#20262d',
  },
};

/** The app has a background of its own, and road shields compete with its markers. */
const OMITTED_LAYER_IDS = ['background', 'roads_shields'];

/** The world outline has no water polygons, so its land lies on this layer. */
const SEA_LAYER = {
  id: 'sea',
  type: 'fill',
  source: SOURCE_ID,
  'source-layer': 'sea',
  paint: { 'fill-color': WATER, 'fill-antialias': false },
};

/** The world outline has no roads or labels, so a stroke separates its land from the sea. */
const COASTLINE_LAYER = {
  id: 'coastline',
  type: 'line',
  source: SOURCE_ID,
  'source-layer': 'earth',
  layout: { 'line-join': 'round' },
  paint: { 'line-color': MINOR_ROAD, 'line-width': 1 },
};

/** Creates the style of `store`, whose resources are served under `baseUrl`. */
export function createMapStyle(store: TileStore, baseUrl: string): MapStyle {
  const hasLabels = store.hasArchives && store.hasGlyphs;
  const basemapLayers = layers(SOURCE_ID, FLAVOR, hasLabels ? { lang: 'en' } : {}).filter(
    (layer) => !OMITTED_LAYER_IDS.includes(layer.id),
  );
  return {
    version: 8,
    ...(hasLabels && { glyphs: `${baseUrl}/fonts/{fontstack}/{range}.pbf` }),
    ...(hasLabels && store.hasSprites && { sprite: `${baseUrl}/sprites/dark` }),
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${baseUrl}/tiles/{z}/{x}/{y}.mvt?v=${store.version}`],
        maxzoom: store.maxZoom,
        attribution: store.hasArchives ? '© OpenStreetMap' : 'Natural Earth',
      },
    },
    layers: [
      BACKGROUND_LAYER,
      SEA_LAYER,
      ...basemapLayers,
      ...(store.hasArchives ? [] : [COASTLINE_LAYER]),
    ],
  };
}
