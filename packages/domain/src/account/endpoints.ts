import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema } from '../api/schemas';
import { userSchema } from '../auth/endpoints';
import { timestampSchema } from '../common/schemas';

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

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/account',
  summary: "Delete the caller's account and data, and revoke its tokens",
  response: emptyResponseSchema,
});
