import type { z } from 'zod';

import { coordinatesSchema, createTextSchema, idSchema } from '../common/schemas';

export const BOOKMARK_NAME_MAX_LENGTH = 60;
export const BOOKMARK_NOTE_MAX_LENGTH = 500;

export const bookmarkSchema = coordinatesSchema.extend({
  id: idSchema,
  name: createTextSchema(1, BOOKMARK_NAME_MAX_LENGTH),
  note: createTextSchema(0, BOOKMARK_NOTE_MAX_LENGTH),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
