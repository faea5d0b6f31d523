import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

import {
  type Analysis,
  type AnalysisRequest,
  MAX_DAILY_ANALYSIS_COUNT,
  MIN_ANALYSIS_SESSION_COUNT,
  writeAnalysis,
} from '@fitness/domain/analysis';
import { ApiError } from '@fitness/domain/api';
import { getWeek, shiftPeriod } from '@fitness/domain/statistics';

import type { ServerContext } from '../../context';
import { findRecord, lockUser, saveRecord } from '../sync';
import { countFinishedSessions, incrementRunCount } from './repository';

const formatCalendarDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

export async function createAnalysis(
  { database, clock }: ServerContext,
  userId: string,
  request: AnalysisRequest,
): Promise<Analysis> {
  const sessionCount = await countFinishedSessions(database, userId, MIN_ANALYSIS_SESSION_COUNT);
  if (sessionCount < MIN_ANALYSIS_SESSION_COUNT) {
    const message = `user has ${sessionCount} finished sessions; an analysis needs ${MIN_ANALYSIS_SESSION_COUNT}`;
    throw new ApiError(409, 'too_few_sessions', message);
  }

  const now = clock.now();
  const localNow = new TZDate(now, request.timeZone);
  const today = formatCalendarDate(localNow);
  const analysis = {
    id: request.id ?? randomUUID(),
    periodFrom: formatCalendarDate(shiftPeriod(getWeek(localNow, request.firstWeekday), -1).start),
    periodTo: today,
    ...writeAnalysis(request),
    createdAt: now.toISOString(),
  };

  // The run is counted in the transaction that saves it, so a failed one does not count.
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const savedAnalysis = await findRecord(transaction, 'analyses', userId, analysis.id);
    if (savedAnalysis !== null) return savedAnalysis;
    if ((await incrementRunCount(transaction, userId, today)) > MAX_DAILY_ANALYSIS_COUNT) {
      const message = `limit of ${MAX_DAILY_ANALYSIS_COUNT} analyses is reached for day ${today}`;
      throw new ApiError(429, 'analysis_limit_reached', message);
    }
    await saveRecord(transaction, 'analyses', userId, analysis);
    return analysis;
  });
}
