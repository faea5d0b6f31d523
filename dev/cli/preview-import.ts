import { getExerciseName } from '@fitness/domain/exercises';
import { importFile } from '@fitness/domain/workout-files';

import { importPath } from './import-path';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('usage: npm run -s preview-import -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  const result = importPath(file, importFile);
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
