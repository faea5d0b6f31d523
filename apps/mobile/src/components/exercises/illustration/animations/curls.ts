import type { ExerciseAnimations } from '@/components/exercises/illustration/animation';
import {
  animateArms,
  CHEST_SUPPORTED,
  createReclinedStance,
  SEATED,
  STANDING,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';

const BICEP_CURL = animateArms(STANDING, [6, 14], [16, 124], { cableOrigins: [[36, 2]] });

const SINGLE_ARM_CABLE_CURL = updateKeyframes(BICEP_CURL, () => ({ farArm: [-4, 0] }));

export const CURL_ANIMATIONS = {
  'bicep-curl': BICEP_CURL,
  'single-arm-cable-curl': SINGLE_ARM_CABLE_CURL,
  'band-curl': { ...BICEP_CURL, cableOrigins: [[5, -1]] },
  'cross-body-hammer-curl': SINGLE_ARM_CABLE_CURL,
  'incline-curl': animateArms(createReclinedStance(35), [0, 5], [6, 118], { stillIndex: 0 }),
  'preacher-curl': animateArms(
    { supports: ['seat', 'arm-pad'], body: { spine: [14, 14, 8], leg: [84, -4, 90] } },
    [52, 68],
    [52, 135],
    { cableOrigins: [[26, 20]] },
  ),
  'concentration-curl': animateArms(
    { ...SEATED, body: { spine: [42, 46, 46], leg: [88, 0, 90] } },
    [8, 10],
    [12, 112],
  ),
  'spider-curl': animateArms(CHEST_SUPPORTED, [4, 6], [10, 112]),
  'wrist-curl': animateArms(
    { ...SEATED, body: { spine: [32, 34, 34], leg: [88, 0, 90] } },
    [10, 82],
    [10, 104],
    { durationMs: 700 },
  ),
} satisfies ExerciseAnimations;
