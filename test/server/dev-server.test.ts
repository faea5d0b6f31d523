import { afterAll, expect, inject, test } from 'vitest';

import { startDevServer } from '../../dev/server/dev-server';
import { createThrowawayDatabase } from './throwaway-database';

const PREVIEW_ORIGIN = 'http://localhost:8082';

const database = await createThrowawayDatabase(inject('templateDatabaseName'));
const server = await startDevServer(
  { DATABASE_URL: database.url },
  { allowedOrigins: [PREVIEW_ORIGIN] },
);
afterAll(server.close);

async function getAllowedOrigin(origin) {
  const response = await fetch(`${server.url}/health`, { headers: { origin } });
  return response.headers.get('access-control-allow-origin');
}

test("allows the preview's origin", async () => {
  expect(await getAllowedOrigin(PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
});

test.each(['https://example.com', 'http://localhost:8083'])('does not allow %s', async (origin) => {
  expect(await getAllowedOrigin(origin)).toBeNull();
});
