import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Describes the first issues of `error`, each by its field's path below `rootName`. */
export function formatIssues(rootName: string, error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[rootName, ...issue.path].join('.')}: ${issue.message}`)
    .join('; ');
}
