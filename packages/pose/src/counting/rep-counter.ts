import { createBodyTracker } from './body';
import { getExerciseDefinition, type CountedExerciseId } from './exercises';
import { createCueLimiter, findFormCue } from './form-cue';
import { checkFraming, createFramingDebouncer } from './framing';
import { RepDetector } from './rep-detector';
import type { RepCounter } from './types';

export function createRepCounter(exerciseId: CountedExerciseId): RepCounter {
  const definition = getExerciseDefinition(exerciseId);
  const trackBody = createBodyTracker();
  const detector = new RepDetector(definition);
  const debounceFraming = createFramingDebouncer();
  const limitCue = createCueLimiter();

  return {
    update(frame) {
      const { timestampMs } = frame;
      const body = trackBody(frame);
      const attempt = detector.addFrame(body, timestampMs);
      return {
        rep: attempt?.rep ?? null,
        rangeOfMotion: detector.getRangeOfMotion(),
        threshold: detector.thresholds.far,
        framing: debounceFraming(checkFraming(definition, frame, body), timestampMs),
        cue: limitCue(attempt && findFormCue(definition, attempt), timestampMs),
      };
    },
  };
}
