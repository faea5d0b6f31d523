import type { z } from 'zod';

/** The contract of one HTTP route. The server, the API client and the test backend share it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Path parameters are written as `:name`. */
  path: string;
  summary: string;
  /** A route requires an access token unless this is true. */
  isPublic?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export function defineEndpoint<const Definition extends Endpoint>(definition: Definition) {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller passes: one property for each request part that the endpoint declares. */
export type EndpointInput<Definition extends Endpoint> = {
  [Part in Extract<keyof Definition, RequestPart>]: z.input<Definition[Part]>;
};

/** What a handler receives after validation. */
export type EndpointRequest<Definition extends Endpoint> = {
  [Part in Extract<keyof Definition, RequestPart>]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = z.output<Definition['response']>;
