import type { FigureAnimation } from '@/components/exercises/illustration/animation';

export const CUSTOM_EXERCISE_ANIMATION: FigureAnimation = {
  view: 'front',
  anchor: 'ankle',
  durationMs: 1200,
  keyframes: [
    { spine: [0, 0, 0], arm: [82, 130], leg: [10, 8, 68] },
    { spine: [0, 0, 0], arm: [88, 200], leg: [10, 8, 68] },
  ],
};
