import { getMapStyleEndpoint } from '@fitness/domain/map';

import { callEndpoint } from './call-endpoint';
import { createHttpTransport } from './http-transport';
import { NetworkError, TimeoutError } from './network-error';

const TRUNCATED_BODY = '{"version":8,"sour';
const transport = createHttpTransport('https://api.example.test');

afterEach(() => jest.restoreAllMocks());

it('reports a timeout when an abort resolves the body truncated, as expo/fetch does on Android', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => ({
    status: 200,
    text: () =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve(TRUNCATED_BODY))),
  }));

  const response = callEndpoint(transport, getMapStyleEndpoint, {}, { timeoutMs: 1 });

  await expect(response).rejects.toThrow(TimeoutError);
});

it('reports a network error when a lost connection truncates the body', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200, text: async () => TRUNCATED_BODY });

  await expect(callEndpoint(transport, getMapStyleEndpoint, {})).rejects.toThrow(NetworkError);
});
