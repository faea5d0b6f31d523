import type { CountedExerciseId } from '../counting/exercises';

/**
 * The exercises that the recognizer names. If two match on the same frame, the earlier one wins.
 * The others look like one of these, as a pushdown looks like a curl, or like fidgeting, as a calf
 * raise does.
 */
export const RECOGNIZED_EXERCISE_IDS: readonly CountedExerciseId[] = [
  'burpee',
  'jumping-jack',
  'thruster',
  'kettlebell-swing',
  'lunge',
  'side-lunge',
  'squat',
  'romanian-deadlift',
  'high-knees',
  'butt-kicks',
  'mountain-climber',
  'push-up',
  'sit-up',
  'crunch',
  'glute-bridge',
  'leg-raise',
  'russian-twist',
  'hanging-knee-raise',
  'bench-press',
  'pull-up',
  'dip',
  'triceps-extension',
  'shoulder-press',
  'dumbbell-row',
  'lateral-raise',
  'front-raise',
  'bicep-curl',
];
