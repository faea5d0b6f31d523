import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { webUrlSchema } from '../common/schemas';

/** A value is null unless the operator has configured it. */
const operatorLinksSchema = z.object({
  privacyPolicyUrl: webUrlSchema.nullable(),
  termsUrl: webUrlSchema.nullable(),
  contactEmail: z.email().nullable(),
});
export type OperatorLinks = z.infer<typeof operatorLinksSchema>;

export const getOperatorLinksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/operator/links',
  summary: "Get the operator's privacy policy, terms and contact address",
  isPublic: true,
  response: operatorLinksSchema,
});
