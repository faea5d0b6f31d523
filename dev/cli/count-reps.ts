import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import {
  COUNTED_EXERCISE_IDS,
  type CountedExerciseId,
  findReps,
  isCountedExerciseId,
} from '@fitness/pose/counting';

import { resolveCallerPath } from '../caller-path';
import { readTraceFile } from '../traces/read-trace-file';
import { traceVideo } from '../video/trace-video';

const USAGE = 'usage: count-reps [--exercise ID] FILE...';
const TRACE_FILE_PATTERN = /\.(json|gz)$/i;

function parseExerciseId(exercise: string | null | undefined): CountedExerciseId {
  if (!exercise) throw new Error('the file names no exercise; pass --exercise ID');
  if (isCountedExerciseId(exercise)) return exercise;
  throw new Error(
    `unknown exercise ${JSON.stringify(exercise)}; expected one of ${COUNTED_EXERCISE_IDS.join(', ')}`,
  );
}

async function countReps(file: string, exerciseOption: string | undefined) {
  const filePath = resolveCallerPath(file);
  if (!(await stat(filePath)).isFile()) throw new Error('not a regular file');

  if (TRACE_FILE_PATTERN.test(file)) {
    const trace = await readTraceFile(filePath);
    const exercise = parseExerciseId(exerciseOption ?? trace.exercise);
    return { file, exercise, repCount: findReps(exercise, trace.frames).length };
  }
  const exercise = parseExerciseId(exerciseOption);
  const frames = await traceVideo(filePath, (positionSec, durationSec) =>
    console.error(`${file}: ${positionSec} of ${durationSec?.toFixed(0) ?? '?'} s`),
  );
  return { file, exercise, repCount: findReps(exercise, frames).length };
}

function reportError(subject: string, error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`${subject}: ${message.split('\n')[0]}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { exercise: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error(USAGE);
  if (values.exercise !== undefined) parseExerciseId(values.exercise);

  for (const file of files) {
    try {
      console.log(JSON.stringify(await countReps(file, values.exercise)));
    } catch (error) {
      reportError(file, error);
    }
  }
}

await main().catch((error: unknown) => reportError('count-reps', error));
