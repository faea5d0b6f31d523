import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema } from '../api/schemas';
import { createTextSchema, idSchema } from '../common/schemas';

export const REPORT_NOTE_MAX_LENGTH = 500;

/** The report of a `user` has that user's id as both `contentId` and `authorId`. */
const contentTypeSchema = z.enum(['workout', 'competition', 'event', 'user']);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const reportReasonSchema = z.enum(['spam', 'offensive', 'unsafe', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportSchema = z.object({
  contentType: contentTypeSchema,
  contentId: idSchema,
  authorId: idSchema,
  reason: reportReasonSchema,
  note: createTextSchema(0, REPORT_NOTE_MAX_LENGTH),
});
export type Report = z.infer<typeof reportSchema>;

export const reportContentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/reports',
  summary: 'Report shared content or a user to the operator',
  body: reportSchema,
  response: emptyResponseSchema,
});
