import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { findExercise } from '@fitness/domain/exercises';
import { COUNTED_EXERCISE_IDS, findReps } from '@fitness/pose/counting';
import { isHoldId, measureHoldMs } from '@fitness/pose/holds';
import type { PoseFrame } from '@fitness/pose/landmarks';
import { findMainExercise } from '@fitness/pose/recognition';
import { judgeReps } from '@fitness/pose/standards';

import { resolveCallerPath } from '../caller-path';
import { readTraceFile } from '../traces/read-trace-file';
import { traceVideo } from '../video/trace-video';

const USAGE = 'usage: count-reps [--exercise ID | --recognize] [--strict] FILE...';
const TRACE_FILE_PATTERN = /\.(json|gz)$/i;

interface Options {
  exercise?: string;
  recognize?: boolean;
  strict?: boolean;
}

/** Accepts the id of any catalogue exercise that the camera counts or times. */
function parseExercise(id: string | null | undefined) {
  if (!id) throw new Error('the file names no exercise; pass --exercise ID or --recognize');
  const poseModelKey = findExercise(id)?.poseModelKey ?? null;
  if (poseModelKey !== null || isHoldId(id)) return { id, poseModelKey };
  throw new Error(
    `unknown exercise ${JSON.stringify(id)}; expected one of ${COUNTED_EXERCISE_IDS.join(', ')}, a counted variant of one, or plank, side-plank or wall-sit`,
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
  return { exerciseId: id, reps: poseModelKey === null ? [] : findReps(poseModelKey, frames) };
}

async function countReps(file: string, options: Options) {
  const { exercise, frames } = await readFrames(file, options);
  const { exerciseId, reps: allReps } = options.recognize
    ? (findMainExercise(frames) ?? { exerciseId: null, reps: [] })
    : findNamedReps(options.exercise ?? exercise, frames);
  const reps =
    options.strict && exerciseId !== null
      ? judgeReps(exerciseId, allReps, frames).filter((rep) => rep.invalidReason === null)
      : allReps;
  const holdMs =
    exerciseId !== null && isHoldId(exerciseId) ? measureHoldMs(exerciseId, frames) : null;
  return {
    file,
    exercise: exerciseId,
    repCount: reps.length,
    repTimestampsMs: reps.map(({ timestampMs }) => Math.round(timestampMs)),
    ...(holdMs !== null && { holdSec: Math.round(holdMs / 100) / 10 }),
  };
}

function reportError(subject: string, error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`${subject}: ${message.split('\n')[0]}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: {
      exercise: { type: 'string' },
      recognize: { type: 'boolean' },
      strict: { type: 'boolean' },
    },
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
