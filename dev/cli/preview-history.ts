import { parseArgs } from 'node:util';

import { roundToDecimals, sumBy, weightUnitSchema } from '@fitness/domain/common';
import { CUSTOM_EXERCISE_ID } from '@fitness/domain/exercises';
import {
  findNewHistory,
  type HistoryPreview,
  importHistory,
  summarizeHistory,
} from '@fitness/domain/history-files';
import { runToCompletion } from '@fitness/domain/import-files';

import { importPath } from './import-path';

function parseFileArguments(): string[] {
  try {
    const { values, positionals } = parseArgs({
      options: { 'weight-unit': { type: 'string' } },
      allowPositionals: true,
    });
    if (positionals.length === 0) throw new Error('expected a file');
    weightUnitSchema.optional().parse(values['weight-unit']);
    return positionals;
  } catch {
    console.error('usage: npm run -s preview-history -- [--weight-unit kg|lb] FILE...');
    process.exit(2);
  }
}

function describePreview({ history, exercises }: HistoryPreview) {
  const exercisesByName = new Map(exercises.map(({ name, exercise }) => [name, exercise]));
  const newHistory = findNewHistory(history, 'dayFirst', []);
  const { sessionCount, setCount, repCount, distanceM } = summarizeHistory(newHistory, 'dayFirst');
  return {
    sessionCount,
    setCount,
    repCount,
    matchedSetCount: sumBy(
      newHistory.sessions,
      ({ sets }) =>
        sets.filter(
          (set) => exercisesByName.get(set.exerciseName)?.exerciseId !== CUSTOM_EXERCISE_ID,
        ).length,
    ),
    distanceM: roundToDecimals(distanceM, 2),
    skippedRowCount: history.skippedEntries.length,
  };
}

// No total that is printed depends on the weight unit or on the order of day and month.
for (const file of parseFileArguments()) {
  const result = importPath(file, (name, bytes) => runToCompletion(importHistory(name, bytes)));
  if ('error' in result) process.exitCode = 1;
  console.log(JSON.stringify({ file, ...('error' in result ? result : describePreview(result)) }));
}
