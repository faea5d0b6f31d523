import type { Report } from '@fitness/domain/reports';

import type { ServerContext } from '../../context';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limits';
import { upsertReport, isExistingUser } from './repository';

const REPORT_LIMIT: RateLimit = { name: 'reports per user', maxRequestCount: 30, windowSec: 3600 };

/** Stores `report`. The response does not reveal whether the content exists. */
export async function reportContent(
  context: ServerContext,
  reporterId: string,
  report: Report,
): Promise<void> {
  await enforceRateLimit(context, REPORT_LIMIT, reporterId);
  if (await isExistingUser(context.database, report.authorId)) {
    await upsertReport(context.database, reporterId, report, context.clock.now());
  }
}
