import { getMapStyleEndpoint } from '@fitness/domain/map';

import { type AccessCase, expectForAllRoles } from '../access-case';

function definePublicCase(path: string, params: object, statusCode = 200): AccessCase {
  const endpoint = { method: 'GET', path } as const;
  return {
    route: `GET ${path}`,
    expected: expectForAllRoles(statusCode),
    tryAccess: async (caller, _actors, server) =>
      (await (caller ?? server.anonymous).send(endpoint, { params })).statusCode,
  };
}

export const tilesAccessCases = [
  definePublicCase(getMapStyleEndpoint.path, {}),
  definePublicCase('/v1/basemap/tiles/:z/:x/:y.mvt', { z: 0, x: 0, y: 0 }),
  definePublicCase('/v1/basemap/fonts/:fontStack/:range.pbf', {
    fontStack: 'Sans',
    range: '0-255',
  }),
  // The server of this test has no tile store.
  definePublicCase('/v1/basemap/sprites/:fileName', { fileName: 'dark.json' }, 404),
];
