import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Parsing drops the properties that `schema` does not declare, so a query's extra columns stay private. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
};
