import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { userSchema } from '../auth/endpoints';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas';

const accountExportSchema = z.object({
  exportedAt: timestampSchema,
  user: userSchema,
  /** The user's records by section name, such as `sessions`. */
  sections: z.record(z.string(), z.array(z.unknown())),
});

export const exportAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/account/export',
  summary: 'Export everything that the server stores about the caller',
  response: accountExportSchema,
});

export const MAX_EXCHANGED_DELETION_COUNT = 100;

/** `receipt` proves the deletion to a server that has lost it in a restore. */
const accountDeletionSchema = z.object({ userId: idSchema, receipt: createTextSchema(1, 200) });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/account',
  summary: "Delete the caller's account and data, and revoke its tokens",
  response: accountDeletionSchema,
});

export const exchangeDeletionsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/account/deletions',
  summary: 'Repeat the deletions of receipts, and list the deleted accounts among userIds',
  isPublic: true,
  body: z.object({
    receipts: z
      .array(accountDeletionSchema.shape.receipt)
      .max(MAX_EXCHANGED_DELETION_COUNT)
      .default([]),
    userIds: z.array(idSchema).max(MAX_EXCHANGED_DELETION_COUNT).default([]),
  }),
  response: z.object({ deletions: z.array(accountDeletionSchema) }),
});
