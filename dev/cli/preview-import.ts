import { readFileSync, statSync } from 'node:fs';

import { getExerciseName } from '@fitness/domain/exercises';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@fitness/domain/import-files';
import { importFile, type ImportResult } from '@fitness/domain/workout-files';

import { resolveCallerPath } from '../caller-path';

function importPath(file: string): ImportResult {
  const filePath = resolveCallerPath(file);
  let bytes;
  try {
    if (statSync(filePath).size > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_MESSAGE };
    bytes = readFileSync(filePath);
  } catch (error) {
    return { error: `The file cannot be read (${(error as NodeJS.ErrnoException).code}).` };
  }
  return importFile(file, bytes);
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('usage: npm run -s preview-import -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  const result = importPath(file);
  if ('error' in result) {
    console.log(JSON.stringify({ file, error: result.error }));
    process.exitCode = 1;
    continue;
  }
  const workouts = result.workouts.map(({ definition, conversions }) => {
    const { name, format, steps, ...settings } = definition;
    const namedSteps = steps.map((step) => ({ name: getExerciseName(step), ...step }));
    return { name, format, steps: namedSteps, ...settings, conversions };
  });
  console.log(JSON.stringify({ file, workouts, skippedEntries: result.skippedEntries }));
}
