import type { CameraView } from './types';

export const COUNTED_EXERCISE_IDS = [
  'squat',
  'push-up',
  'lunge',
  'sit-up',
  'jumping-jack',
  'burpee',
  'pull-up',
  'high-knees',
  'mountain-climber',
  'bicep-curl',
  'shoulder-press',
  'lateral-raise',
  'front-raise',
  'dumbbell-row',
  'triceps-extension',
] as const;
export type CountedExerciseId = (typeof COUNTED_EXERCISE_IDS)[number];

const SIDE_VIEW_IDS = [
  'push-up',
  'lunge',
  'sit-up',
  'burpee',
  'mountain-climber',
  'front-raise',
  'dumbbell-row',
  'triceps-extension',
];

export function isCountedExerciseId(exerciseId: string): exerciseId is CountedExerciseId {
  return COUNTED_EXERCISE_IDS.some((countedId) => countedId === exerciseId);
}

export function getBestCameraView(exerciseId: CountedExerciseId): CameraView {
  return SIDE_VIEW_IDS.includes(exerciseId) ? 'side' : 'front';
}
