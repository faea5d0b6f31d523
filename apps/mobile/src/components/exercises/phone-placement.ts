import { type CameraFraming, type ExerciseReference, getExercise } from '@fitness/domain/exercises';
import { getBestCameraView } from '@fitness/pose/counting';

const POSITION_TEXTS: Record<CameraFraming, string> = {
  standing: 'at hip height, 2 to 3 m away',
  overhead: '3 m away, with your raised hands in view',
  floor: 'on the floor, 2 m away',
  hanging: '3 m away, with the bar and your feet in view',
};

const VIEW_TEXTS = { front: 'face it', side: 'turn side-on to it' };

/** Returns where to put the phone, or null for an exercise that the camera does not count. */
export function getPhonePlacement(reference: ExerciseReference) {
  const { poseModelKey, cameraFraming } = getExercise(reference);
  if (poseModelKey === null || cameraFraming === null) return null;
  const view = getBestCameraView(poseModelKey);
  return {
    view,
    instruction: `Prop the phone ${POSITION_TEXTS[cameraFraming]}, and ${VIEW_TEXTS[view]}.`,
  };
}
