import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { errorResponseSchema } from '../api/errors';
import { idParamsSchema } from '../api/schemas';
import { createTextSchema, idSchema } from '../common/schemas';
import { profileSchema } from '../profile/profile';
import { sessionSchema } from '../sessions/session';
import { cursorsParameterSchema } from './cursors';
import { fieldVersionsSchema, revisionSchema } from './field-versions';
import { SYNC_TABLES } from './tables';

export const MAX_PUSH_WRITE_COUNT = 100;
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;
const MAX_PULL_CHANGE_COUNT = 500;

export type SyncErrorCode = 'unknown_checkpoint' | 'storage_limit_reached';

const documentSchema = z.record(z.string(), z.unknown()).nullable();
const revisionParameterSchema = z.coerce.number<number>().int().min(0);

const writeSchema = z.object({
  table: z.enum(SYNC_TABLES),
  recordId: idSchema,
  /** Null deletes the record. Validated per write, so that an invalid one blocks no other. */
  document: documentSchema,
  /** Increases with each write of a device. The server ignores a delayed or repeated write by it. */
  sequenceNumber: z.int().min(1),
  /**
   * The write sets the merge units of these fields, and for `field.key` one entry of a collection.
   * Without it, it sets each field of `document`.
   * `id` marks a creation, which does that too, unless the device has made it before.
   */
  changedFields: z.array(createTextSchema(1, 100)).max(100).optional(),
  /** The latest revision of the record that the device had received when the user made the edit. */
  baseRevision: revisionSchema.optional(),
  /** The server ignores the write unless the record is still at `baseRevision`, and changes no version. */
  isConditional: z.boolean().optional(),
  /** Makes the write a replay of a record that a restored server lost, under its original versions. */
  fieldVersions: fieldVersionsSchema.optional(),
});
export type SyncWrite = z.infer<typeof writeSchema>;

const changeSchema = z.object({
  /** A newer server has tables that this release does not know. */
  table: z.string(),
  recordId: idSchema,
  document: documentSchema,
  revision: revisionSchema,
  fieldVersions: fieldVersionsSchema,
});
export type SyncChange = z.infer<typeof changeSchema>;

/** The record after a write. `document` is present only if it differs from the write's. */
const receiptSchema = changeSchema
  .pick({ revision: true, fieldVersions: true })
  .extend({ sequenceNumber: z.int(), document: documentSchema.optional() });
export type SyncReceipt = z.infer<typeof receiptSchema>;

const rejectionSchema = errorResponseSchema.extend({ sequenceNumber: z.int() });
export type SyncRejection = z.infer<typeof rejectionSchema>;

/** The user's latest commit. A request with one that the server does not have gets 409. */
const checkpointResponseSchema = z.object({ checkpoint: revisionSchema });

export const pushWritesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/sync/push',
  summary: "Apply a device's pending writes in ascending sequenceNumber",
  body: z.object({
    deviceId: idSchema,
    checkpoint: revisionSchema.default(0),
    writes: z.array(writeSchema).min(1).max(MAX_PUSH_WRITE_COUNT),
  }),
  response: checkpointResponseSchema.extend({
    receipts: z.array(receiptSchema),
    rejections: z.array(rejectionSchema),
  }),
});

export const pullChangesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sync/pull',
  summary: 'List the changes after a revision, in ascending revision',
  query: z.object({
    afterRevision: revisionParameterSchema.default(0),
    /** Replaces `afterRevision`, and lists only these tables, one after the other. */
    cursors: cursorsParameterSchema.optional(),
    checkpoint: revisionParameterSchema.default(0),
    limit: z.coerce.number<number>().int().min(1).max(MAX_PULL_CHANGE_COUNT).default(200),
  }),
  response: checkpointResponseSchema.extend({
    changes: z.array(changeSchema),
    hasMore: z.boolean(),
  }),
});

export const findCheckpointEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sync/checkpoint',
  summary: "Find the caller's latest checkpoint up to a revision, or 0",
  query: z.object({ maxRevision: revisionParameterSchema }),
  response: checkpointResponseSchema,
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
