import type { Limb, Player } from '@fitness/domain/bubble';
import { LANDMARK_INDEX } from '@fitness/pose/landmarks';
import type { ViewPose } from '@fitness/pose/overlay';

/** Picks the joints that the game uses, as the overlay shows them. */
export function createPlayer(pose: ViewPose): Player {
  const getJoint = (name: keyof typeof LANDMARK_INDEX) => pose[LANDMARK_INDEX[name]] ?? null;
  const createArm = (side: 'left' | 'right'): Limb => ({
    root: getJoint(`${side}Shoulder`),
    middle: getJoint(`${side}Elbow`),
    end: getJoint(`${side}Wrist`),
    tip: getJoint(`${side}Index`),
  });
  const createLeg = (side: 'left' | 'right'): Limb => ({
    root: getJoint(`${side}Hip`),
    middle: getJoint(`${side}Knee`),
    end: getJoint(`${side}Ankle`),
    tip: getJoint(`${side}Toe`),
  });
  return {
    head: getJoint('nose'),
    limbs: {
      hand: [createArm('left'), createArm('right')],
      foot: [createLeg('left'), createLeg('right')],
    },
  };
}
