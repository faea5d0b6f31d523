import { STANDING_POSE } from '../../dev/pose-generator/body-pose';
import { EXERCISE_MOTIONS } from '../../dev/pose-generator/exercise-motions';
import { getPeakPose, getStartPose } from '../../dev/pose-generator/keyframes';

export const SQUAT_POSE = getPeakPose('squat');
export const PLANK_POSE = getStartPose('push-up');
export const [CROUCH_POSE = STANDING_POSE] = EXERCISE_MOTIONS.burpee.path;
