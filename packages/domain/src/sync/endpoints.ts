import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { errorResponseSchema } from '../api/errors';
import { idParamsSchema } from '../api/schemas';
import { idSchema } from '../common/schemas';
import { profileSchema } from '../profile/profile';
import { sessionSchema } from '../sessions/session';
import { SYNC_TABLES } from './tables';

export const MAX_PUSH_WRITE_COUNT = 100;
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;
const MAX_PULL_CHANGE_COUNT = 500;

const recordChangeSchema = z.object({
  table: z.enum(SYNC_TABLES),
  recordId: idSchema,
  /** Null deletes the record. Validated per write, so that an invalid one blocks no other. */
  document: z.record(z.string(), z.unknown()).nullable(),
});

const writeSchema = recordChangeSchema.extend({
  /** Increases with each write of a device. The server ignores a delayed or repeated write by it. */
  sequenceNumber: z.int().min(1),
});
export type SyncWrite = z.infer<typeof writeSchema>;

const changeSchema = recordChangeSchema.extend({ revision: z.int() });
export type SyncChange = z.infer<typeof changeSchema>;

const rejectionSchema = errorResponseSchema.extend({ sequenceNumber: z.int() });
export type SyncRejection = z.infer<typeof rejectionSchema>;

export const pushWritesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/sync/push',
  summary: "Apply a device's pending writes, given in ascending sequenceNumber",
  body: z.object({
    deviceId: idSchema,
    writes: z.array(writeSchema).min(1).max(MAX_PUSH_WRITE_COUNT),
  }),
  response: z.object({
    /** Every write that is not listed here is stored. */
    rejections: z.array(rejectionSchema),
  }),
});

export const pullChangesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sync/pull',
  summary: 'List the changes after a revision, in ascending revision',
  query: z.object({
    afterRevision: z.coerce.number<number>().int().min(0),
    limit: z.coerce.number<number>().int().min(1).max(MAX_PULL_CHANGE_COUNT).default(200),
  }),
  response: z.object({ changes: z.array(changeSchema), hasMore: z.boolean() }),
});

export const getProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/profile',
  summary: "Get the caller's profile",
  response: profileSchema,
});

export const getSessionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sessions/:id',
  summary: "Get one of the caller's sessions",
  params: idParamsSchema,
  response: sessionSchema,
});
