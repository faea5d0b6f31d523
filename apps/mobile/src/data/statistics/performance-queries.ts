import type { CustomTraits } from '@fitness/domain/exercises';
import type { Session } from '@fitness/domain/sessions';
import {
  getMerit,
  isRecordEligible,
  listPerformances,
  type Performance,
} from '@fitness/domain/statistics';

import type { SqlValue } from '@/services/databases';
import type { StoreConnection } from '@/data/store/connection';

export type DatedPerformance = Performance & { sessionId: string; startedAtMs: number };

type PerformanceRow = Omit<DatedPerformance, 'exercise'> & {
  exerciseId: string | null;
  customName: string | null;
  customTraitsJson: string | null;
};

function parsePerformanceRow(row: PerformanceRow): DatedPerformance {
  const { exerciseId, customName, customTraitsJson, ...fields } = row;
  if (exerciseId === null) return { ...fields, exercise: null };
  const traits = customTraitsJson && { customTraits: JSON.parse(customTraitsJson) as CustomTraits };
  return { ...fields, exercise: { exerciseId, customName, ...traits } };
}

export function createPerformanceQueries({ database }: StoreConnection) {
  function selectPerformances(clauses: string, parameters: SqlValue[] = []): DatedPerformance[] {
    const rows = database.select<PerformanceRow>(
      `SELECT session_id AS sessionId, metric, subject, exercise_id AS exerciseId, custom_name AS customName,
       custom_traits AS customTraitsJson, value, started_at_ms AS startedAtMs
     FROM performances ${clauses}`,
      parameters,
    );
    return rows.map(parsePerformanceRow);
  }

  /** `condition` is constant SQL that selects rows of `performance_subjects`. */
  function selectRecords(condition: string, parameters: SqlValue[] = []): DatedPerformance[] {
    return selectPerformances(
      `WHERE rowid IN (
       SELECT (SELECT rowid FROM performances AS best WHERE best.metric = pair.metric AND best.subject = pair.subject
               ORDER BY merit DESC, started_at_ms LIMIT 1)
       FROM performance_subjects AS pair WHERE ${condition})
     ORDER BY started_at_ms DESC`,
      parameters,
    ).filter(isRecordEligible);
  }

  /** Lists the best performance of each metric and subject, the most recent record first. */
  const listPersonalRecords = () => selectRecords('TRUE');

  /** Lists the best performance of each metric of one exercise key, sport or game mode. */
  const listSubjectRecords = (subject: string) => selectRecords('pair.subject = ?', [subject]);

  /** Lists the performances of `session` that beat every earlier one. A first attempt is not a record. */
  function listNewRecords(session: Session): Performance[] {
    // A session that is not indexed yet can hold a better performance.
    if (database.select('SELECT 1 FROM unindexed_sessions LIMIT 1').length > 0) return [];
    return listPerformances(session)
      .filter(isRecordEligible)
      .filter((performance) => {
        const [previousBest] = selectPerformances(
          'INDEXED BY performances_by_merit WHERE metric = ? AND subject = ? AND started_at_ms < ? ORDER BY merit DESC LIMIT 1',
          [performance.metric, performance.subject, Date.parse(session.startedAt)],
        );
        return previousBest !== undefined && getMerit(performance) > getMerit(previousBest);
      });
  }

  /** Lists the latest `maxCount` performances of one metric and subject, latest first. */
  function listRecentPerformances(
    metric: string,
    subject: string,
    maxCount: number,
  ): DatedPerformance[] {
    return selectPerformances(
      'WHERE metric = ? AND subject = ? ORDER BY started_at_ms DESC LIMIT ?',
      [metric, subject, maxCount],
    );
  }

  return { listPersonalRecords, listSubjectRecords, listNewRecords, listRecentPerformances };
}
