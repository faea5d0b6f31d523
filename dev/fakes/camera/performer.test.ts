import { COUNTED_EXERCISE_IDS, findReps } from '@fitness/pose/counting';
import { expect, it } from 'vitest';

import { generateExerciseTrace } from '../../pose-generator';
import { type ClipFrame, createExerciseClip, fitToView } from './clips';
import { createPerformer } from './performer';

const VIEW_SIZE = { width: 390, height: 844 };

function createFrames(clip: ClipFrame[]) {
  let timestampMs = 0;
  return clip.map((clipFrame) => {
    const frame = { ...fitToView(clipFrame, VIEW_SIZE, 'exercise'), timestampMs };
    timestampMs += clipFrame.durationMs;
    return frame;
  });
}

function takeFrames(
  performer: ReturnType<typeof createPerformer>,
  movementId: string | null,
  frameCount: number,
) {
  return createFrames(Array.from({ length: frameCount }, () => performer.takeFrame(movementId)));
}

it.each(COUNTED_EXERCISE_IDS)(
  'scripts reps of %s that the counter counts exactly',
  (exerciseId) => {
    expect(findReps(exerciseId, createFrames(createExerciseClip(exerciseId, 3, 600)))).toHaveLength(
      3,
    );
  },
);

it.each(COUNTED_EXERCISE_IDS)('autoplays reps of %s', (exerciseId) => {
  const frames = takeFrames(createPerformer(true), exerciseId, 150);
  expect(findReps(exerciseId, frames).length).toBeGreaterThanOrEqual(2);
});

it('plays a recorded trace once, from when counting starts', () => {
  const performer = createPerformer(true, generateExerciseTrace('squat', { repCount: 3, fps: 15 }));
  takeFrames(performer, null, 300);
  expect(findReps('squat', takeFrames(performer, 'squat', 300))).toHaveLength(3);
});
