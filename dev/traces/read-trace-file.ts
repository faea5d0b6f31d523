import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { LANDMARK_COUNT, type PoseFrame } from '@fitness/pose/landmarks';
import { z } from 'zod';

const GZIP_MAGIC_NUMBER = Buffer.from([0x1f, 0x8b]);

const landmarkSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const worldLandmarkSchema = z.tuple([z.number(), z.number(), z.number()]);

const formLabelsSchema = z.object({
  judgedReps: z
    .array(z.object({ startMs: z.number(), endMs: z.number(), isValid: z.boolean() }))
    .optional(),
  isFormCorrect: z.boolean().optional(),
  holdIntervalsMs: z.array(z.tuple([z.number(), z.number()])).optional(),
});

const traceFileSchema = formLabelsSchema.extend({
  exercise: z.string().nullish(),
  expectedRepCount: z.int().min(0).nullish(),
  maxRepCount: z.int().min(0).nullish(),
  width: z.number().positive(),
  height: z.number().positive(),
  frames: z.array(
    z.object({
      timestampMs: z.number(),
      landmarks: z.array(landmarkSchema).length(LANDMARK_COUNT).nullable(),
      worldLandmarks: z.array(worldLandmarkSchema).length(LANDMARK_COUNT).nullable().default(null),
    }),
  ),
});

interface Trace extends z.infer<typeof formLabelsSchema> {
  exercise: string | null;
  /** Any count from `min` to `max` is exact. Null for a file without labels. */
  repCountRange: { min: number; max: number } | null;
  frames: PoseFrame[];
}

function parseJson(content: Buffer): unknown {
  try {
    const isCompressed = content.subarray(0, GZIP_MAGIC_NUMBER.length).equals(GZIP_MAGIC_NUMBER);
    return JSON.parse((isCompressed ? gunzipSync(content) : content).toString('utf8'));
  } catch (error) {
    throw new Error('invalid trace: content is not JSON or gzipped JSON', { cause: error });
  }
}

/** Reads a JSON or gzipped JSON trace. An invalid file rejects with a one-line message. */
export async function readTraceFile(filePath: string): Promise<Trace> {
  const result = traceFileSchema.safeParse(parseJson(await readFile(filePath)));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`invalid trace: ${issue?.path.join('.') || 'root'}: ${issue?.message}`);
  }
  const { exercise, expectedRepCount, maxRepCount, width, height, frames, ...formLabels } =
    result.data;
  return {
    ...formLabels,
    exercise: exercise ?? null,
    repCountRange:
      typeof expectedRepCount === 'number'
        ? { min: expectedRepCount, max: maxRepCount ?? expectedRepCount }
        : null,
    frames: frames.map((frame) => ({ ...frame, width, height })),
  };
}
