import type { StandardId } from './standards';

/** The catalogue exercises of each standard. A variant with a shorter range by design has none. */
export const STANDARD_EXERCISE_IDS: Record<StandardId, readonly string[]> = {
  squat: [
    'squat',
    'back-squat',
    'front-squat',
    'pause-squat',
    'goblet-squat',
    'dumbbell-goblet-squat',
    'dumbbell-squat',
    'sumo-squat',
    'dumbbell-sumo-squat',
    'smith-squat',
  ],
  'push-up': ['push-up', 'incline-push-up', 'decline-push-up', 'wide-push-up', 'diamond-push-up'],
  'knee-push-up': ['knee-push-up'],
  'pull-up': [
    'pull-up',
    'chin-up',
    'wide-pull-up',
    'neutral-grip-pull-up',
    'weighted-pull-up',
    'weighted-chin-up',
    'assisted-pull-up',
    'assisted-chin-up',
    'band-assisted-pull-up',
  ],
  lunge: [
    'lunge',
    'reverse-lunge',
    'walking-lunge',
    'dumbbell-lunge',
    'dumbbell-reverse-lunge',
    'dumbbell-walking-lunge',
    'barbell-lunge',
  ],
  'sit-up': ['sit-up', 'decline-sit-up'],
  burpee: ['burpee', 'step-back-burpee', 'push-up-burpee'],
  'jumping-jack': ['jumping-jack'],
};

const STANDARD_IDS = Object.keys(STANDARD_EXERCISE_IDS) as StandardId[];

/** Returns null for an exercise whose reps are valid at the counter's fixed minimum range. */
export function findStandardId(exerciseId: string): StandardId | null {
  return STANDARD_IDS.find((id) => STANDARD_EXERCISE_IDS[id].includes(exerciseId)) ?? null;
}
