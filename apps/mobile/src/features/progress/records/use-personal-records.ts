import { useCallback } from 'react';

import type { Session } from '@fitness/domain/sessions';

import { useLocalQuery, useProfile } from '@/data/hooks';
import { describePerformance, type PerformanceText } from './describe-performance';

/** Returns the personal records that `session` set. */
export function usePersonalRecords(session: Session): PerformanceText[] {
  const profile = useProfile();
  const records = useLocalQuery(
    ['sessions'],
    useCallback((store) => store.performances.listNewRecords(session), [session]),
  );
  return records.map((record) => describePerformance(record, profile));
}
