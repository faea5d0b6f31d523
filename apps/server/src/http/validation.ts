import { ApiError, formatIssues } from '@fitness/domain/api';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  const rootName = httpPart === 'querystring' ? 'query' : String(httpPart);
  return (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    return { error: new ApiError(400, 'invalid_request', formatIssues(rootName, result.error)) };
  };
};
