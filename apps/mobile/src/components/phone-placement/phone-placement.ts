import { type CameraFraming, type ExerciseReference, getExercise } from '@fitness/domain/exercises';
import { getBestCameraView } from '@fitness/pose/counting';
import { isHoldId } from '@fitness/pose/holds';

const POSITION_TEXTS: Record<CameraFraming, string> = {
  standing: 'at hip height, 2 to 3\u00a0m away',
  overhead: '3\u00a0m away, with your raised hands in view',
  floor: 'on the floor, 2\u00a0m away',
  hanging: '3\u00a0m away, with the bar and your feet in view',
};

const VIEW_TEXTS = { front: 'face it', side: 'turn side-on to it' };

function describePlacement(framing: CameraFraming, view: keyof typeof VIEW_TEXTS) {
  return {
    view,
    instruction: `Prop the phone ${POSITION_TEXTS[framing]}, and ${VIEW_TEXTS[view]}.`,
  };
}

const HOLD_PLACEMENTS = {
  plank: describePlacement('floor', 'side'),
  'high-plank': describePlacement('floor', 'side'),
  'side-plank': describePlacement('floor', 'front'),
  'wall-sit': describePlacement('standing', 'side'),
};

/** Returns where to put the phone, or null for an exercise that the camera neither counts nor times. */
export function getPhonePlacement(reference: ExerciseReference) {
  if (isHoldId(reference.exerciseId)) return HOLD_PLACEMENTS[reference.exerciseId];
  const { poseModelKey, cameraFraming } = getExercise(reference);
  if (poseModelKey === null || cameraFraming === null) return null;
  return describePlacement(cameraFraming, getBestCameraView(poseModelKey));
}
