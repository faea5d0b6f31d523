import { createBodyTracker } from './body';
import { getExerciseDefinition, type CountedExerciseId } from './exercises';
import { findFormCue } from './form-cue';
import { checkFraming, createFramingDebouncer } from './framing';
import { RepDetector } from './rep-detector';
import type { RepCounter } from './types';

const MIN_CUE_INTERVAL_MS = 8000;

export function createRepCounter(exerciseId: CountedExerciseId): RepCounter {
  const definition = getExerciseDefinition(exerciseId);
  const trackBody = createBodyTracker();
  const detector = new RepDetector(definition);
  const debounceFraming = createFramingDebouncer();
  let lastCueMs = -Infinity;

  return {
    update(frame) {
      const { timestampMs } = frame;
      const body = trackBody(frame);
      const attempt = detector.addFrame(body, timestampMs);
      const isCueAllowed = attempt !== null && timestampMs - lastCueMs >= MIN_CUE_INTERVAL_MS;
      const cue = isCueAllowed ? findFormCue(definition, attempt) : null;
      if (cue !== null) lastCueMs = timestampMs;

      return {
        rep: attempt?.rep ?? null,
        rangeOfMotion: detector.getRangeOfMotion(),
        threshold: detector.thresholds.far,
        framing: debounceFraming(checkFraming(definition, frame, body), timestampMs),
        cue,
      };
    },
  };
}
