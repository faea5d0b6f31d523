import { describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/server/test-server';

const server = await setUpTestServer();

function postText(payload: string, contentType = 'application/json') {
  return server.app.inject({
    method: 'POST',
    url: '/v1/auth/codes',
    headers: { 'content-type': contentType },
    payload,
  });
}

describe('errors', () => {
  test.each([
    ['truncated JSON', 400, () => postText('{"email":')],
    ['an empty body', 400, () => postText('')],
    ['a __proto__ key', 400, () => postText('{"__proto__":{}}')],
    ['deeply nested JSON', 400, () => postText('['.repeat(30_000) + ']'.repeat(30_000))],
    ['a body over 64 kB', 413, () => postText(JSON.stringify({ email: 'x'.repeat(70_000) }))],
    ['an unsupported media type', 415, () => postText('<a/>', 'application/xml')],
    ['an unknown path', 404, () => server.app.inject('/v1/unknown')],
    ['invalid percent-encoding', 400, () => server.app.inject('/v1/sessions/%E0%A4%A')],
  ])('%s gets %i in the error format', async (_, statusCode, sendRequest) => {
    const response = await sendRequest();

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ errorCode: expect.any(String), message: expect.any(String) });
  });
});

describe('OpenAPI document', () => {
  test("describes a route's security, parameters and responses", async () => {
    const { paths } = (await server.app.inject('/openapi.json')).json();

    expect(paths['/v1/sessions/{id}'].get).toMatchObject({
      security: [{ accessToken: [] }],
      parameters: [{ name: 'id', in: 'path' }],
      responses: { 200: expect.anything(), default: expect.anything() },
    });
  });

  test('states the limits of a request field', async () => {
    const { paths } = (await server.app.inject('/openapi.json')).json();

    const { schema } = paths['/v1/sync/push'].post.requestBody.content['application/json'];
    expect(schema.properties.writes.maxItems).toBe(100);
  });
});
