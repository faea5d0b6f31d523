import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ErrorResponse,
  formatRequestPath,
} from '@fitness/domain/api';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

export interface RequestInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
}

type InputArguments<Definition extends Endpoint> = keyof EndpointInput<Definition> extends never
  ? []
  : [input: EndpointInput<Definition>];

export interface TestClient {
  /** Returns the response body, or throws the `ApiError` of an error response. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    ...input: InputArguments<Definition>
  ): Promise<EndpointResponse<Definition>>;
  /** Sends `input` unchecked and returns the raw response. */
  send(
    route: Pick<Endpoint, 'method' | 'path'>,
    input?: RequestInput,
  ): Promise<LightMyRequestResponse>;
}

export function createTestClient(app: FastifyInstance, getAccessToken?: () => string): TestClient {
  const send: TestClient['send'] = ({ method, path }, input = {}) =>
    app.inject({
      method,
      url: formatRequestPath(path, input),
      headers: {
        ...(getAccessToken && { authorization: `Bearer ${getAccessToken()}` }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
        ...input.headers,
      },
      payload: JSON.stringify(input.body),
    });

  return {
    send,
    async call(endpoint, ...[input]) {
      const response = await send(endpoint, input);
      if (response.statusCode === 200) return response.json();
      const { errorCode, message } = response.json<ErrorResponse>();
      throw new ApiError(response.statusCode, errorCode, message);
    },
  };
}
