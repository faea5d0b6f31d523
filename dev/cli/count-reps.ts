import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { findExercise } from '@fitness/domain/exercises';
import { COUNTED_EXERCISE_IDS, findReps } from '@fitness/pose/counting';
import type { PoseFrame } from '@fitness/pose/landmarks';
import { findMainExercise } from '@fitness/pose/recognition';

import { resolveCallerPath } from '../caller-path';
import { readTraceFile } from '../traces/read-trace-file';
import { traceVideo } from '../video/trace-video';

const USAGE = 'usage: count-reps [--exercise ID | --recognize] FILE...';
const TRACE_FILE_PATTERN = /\.(json|gz)$/i;

interface Options {
  exercise?: string;
  recognize?: boolean;
}

/** Accepts the id of any catalogue exercise that the camera counts. */
function parseExercise(id: string | null | undefined) {
  if (!id) throw new Error('the file names no exercise; pass --exercise ID or --recognize');
  const poseModelKey = findExercise(id)?.poseModelKey;
  if (poseModelKey) return { id, poseModelKey };
  throw new Error(
    `unknown exercise ${JSON.stringify(id)}; expected one of ${COUNTED_EXERCISE_IDS.join(', ')}, or a counted variant of one`,
  );
}

async function readFrames(file: string, options: Options) {
  const filePath = resolveCallerPath(file);
  if (!(await stat(filePath)).isFile()) throw new Error('not a regular file');
  if (TRACE_FILE_PATTERN.test(file)) return readTraceFile(filePath);

  // A video names no exercise, so reject a missing one before the slow tracing.
  if (!options.recognize) parseExercise(options.exercise);
  const frames = await traceVideo(filePath, (positionSec, durationSec) =>
    console.error(`${file}: ${positionSec} of ${durationSec?.toFixed(0) ?? '?'} s`),
  );
  return { exercise: null, frames };
}

function findNamedReps(exerciseId: string | null, frames: readonly PoseFrame[]) {
  const { id, poseModelKey } = parseExercise(exerciseId);
  return { exerciseId: id, reps: findReps(poseModelKey, frames) };
}

async function countReps(file: string, options: Options) {
  const { exercise, frames } = await readFrames(file, options);
  const { exerciseId, reps } = options.recognize
    ? (findMainExercise(frames) ?? { exerciseId: null, reps: [] })
    : findNamedReps(options.exercise ?? exercise, frames);
  return {
    file,
    exercise: exerciseId,
    repCount: reps.length,
    repTimestampsMs: reps.map(({ timestampMs }) => Math.round(timestampMs)),
  };
}

function reportError(subject: string, error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`${subject}: ${message.split('\n')[0]}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { exercise: { type: 'string' }, recognize: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error(USAGE);
  if (values.exercise !== undefined) {
    if (values.recognize) throw new Error('--exercise and --recognize exclude each other');
    parseExercise(values.exercise);
  }

  for (const file of files) {
    try {
      console.log(JSON.stringify(await countReps(file, values)));
    } catch (error) {
      reportError(file, error);
    }
  }
}

await main().catch((error: unknown) => reportError('count-reps', error));
