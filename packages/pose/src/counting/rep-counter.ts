import type { PoseFrame } from '../landmarks/pose-frame';
import type { Thresholds } from './cycle-detector';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import { getExerciseDefinition, type CountedExerciseId } from './exercises';
import { checkFraming, createFramingDebouncer } from './framing';
import { meetsConditions, observeBody } from './observation';
import { NO_DETECTION, RepDetector, type Detection } from './rep-detector';
import { computeMedian } from './signal-filter';
import type { RepCounter, RepCounterOptions } from './types';

const STRICT_THRESHOLDS: Thresholds = { far: 0.7, returnFraction: 0.8 };
/** The far threshold is `depthFraction` of the median depth of the last `repCount` reps. */
const ADAPTATION = { depthFraction: 0.5, repCount: 5 };
const DEFAULT_RETURN_FRACTION = 0.55;
/** A rep in progress survives a shorter loss of tracking or posture, as the model often errs. */
const MAX_INTERRUPTION_MS = 3000;
/** `startAtPeak` applies only to the first pose, and only if the model finds it this soon. */
const MAX_START_DELAY_MS = 1000;
const MIN_CUE_INTERVAL_MS = 8000;

function adaptThresholds(definition: ExerciseDefinition, depths: readonly number[]): Thresholds {
  const typicalDepth = depths.length === 0 ? 0 : computeMedian(depths);
  return {
    far: Math.max(definition.minRange, ADAPTATION.depthFraction * typicalDepth),
    returnFraction: definition.returnFraction ?? DEFAULT_RETURN_FRACTION,
  };
}

export function createRepCounter(
  exerciseId: CountedExerciseId,
  { isStrict = false }: RepCounterOptions = {},
): RepCounter {
  const definition = getExerciseDefinition(exerciseId);
  const { requiredJoints, posture, startAtPeak = 'if-moving' } = definition;
  const debounceFraming = createFramingDebouncer();
  let thresholds = isStrict ? STRICT_THRESHOLDS : adaptThresholds(definition, []);
  let recentDepths: number[] = [];
  let detector: RepDetector | null = null;
  let firstFrameMs: number | null = null;
  let hasSeenBody = false;
  let lastUsableMs = -Infinity;
  let lastCueMs = -Infinity;

  function detectRep(frame: PoseFrame): Detection {
    const { timestampMs } = frame;
    firstFrameMs ??= timestampMs;
    const interruptionMs = timestampMs - lastUsableMs;
    if (interruptionMs < 0 || interruptionMs > MAX_INTERRUPTION_MS) detector = null;

    const observation = observeBody(frame, requiredJoints);
    if (observation === null) return NO_DETECTION;
    const isSetStart = !hasSeenBody && timestampMs - firstFrameMs <= MAX_START_DELAY_MS;
    hasSeenBody = true;
    if (!meetsConditions(posture.always, observation, 'both')) return NO_DETECTION;

    lastUsableMs = timestampMs;
    detector ??= new RepDetector(definition, {
      isStrict,
      startAtPeak: isSetStart && !isStrict ? startAtPeak : 'never',
    });
    return detector.addObservation(observation, thresholds);
  }

  return {
    update(frame) {
      const { rep, cue } = detectRep(frame);
      if (rep !== null && !isStrict) {
        recentDepths = [...recentDepths, rep.depth].slice(-ADAPTATION.repCount);
        thresholds = adaptThresholds(definition, recentDepths);
      }
      const isCueDue = cue !== null && frame.timestampMs - lastCueMs >= MIN_CUE_INTERVAL_MS;
      if (isCueDue) lastCueMs = frame.timestampMs;

      return {
        rep,
        rangeOfMotion: detector?.getRangeOfMotion() ?? 0,
        threshold: thresholds.far,
        framing: debounceFraming(checkFraming(exerciseId, frame), frame.timestampMs),
        cue: isCueDue ? cue : null,
      };
    },
  };
}
