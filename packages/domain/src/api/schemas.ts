import { z } from 'zod';

import { createTextSchema, idSchema } from '../common/schemas';

const MAX_PAGE_SIZE = 50;
const DEFAULT_PAGE_SIZE = 20;

export const emptyResponseSchema = z.object({});

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  cursor: createTextSchema(1, 200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
