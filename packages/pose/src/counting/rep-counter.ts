import type { CountedExerciseId } from './exercises';
import { checkFraming } from './framing';
import type { Rep, RepCounter, RepCounterOptions } from './types';

/** Counts cycles of the thigh's elevation. */
export function createRepCounter(
  exerciseId: CountedExerciseId,
  { isStrict = false }: RepCounterOptions = {},
): RepCounter {
  const threshold = isStrict ? 0.75 : 0.5;
  let startMs = 0;
  let depth = 0;
  return {
    update(frame) {
      const framing = checkFraming(exerciseId, frame);
      const kneeDropM = framing === 'ok' ? (frame.worldLandmarks?.[25]?.[1] ?? 0.4) : 0.4;
      const rangeOfMotion = Math.min(1, Math.max(0, 1 - kneeDropM / 0.4));
      depth = Math.max(depth, rangeOfMotion);
      let rep: Rep | null = null;
      if (rangeOfMotion < 0.2) {
        const { timestampMs } = frame;
        if (framing === 'ok' && depth >= threshold) {
          rep = { timestampMs, durationMs: timestampMs - startMs, depth, side: 'both' };
        }
        startMs = timestampMs;
        depth = 0;
      }
      return { rep, rangeOfMotion, threshold, framing, cue: null };
    },
  };
}
