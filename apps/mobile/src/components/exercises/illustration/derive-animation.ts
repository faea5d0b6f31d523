import type { ArmAngles, FigureAnimation, Keyframe, Point } from './animation';

/** A posture in which only the arms move. */
export interface Stance extends Pick<FigureAnimation, 'view' | 'supports'> {
  body: Omit<Keyframe, 'arm'>;
}

export const STANDING: Stance = {
  body: { spine: [0, 0, 0], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
};
export const STANDING_FRONT: Stance = {
  view: 'front',
  body: { spine: [0, 0, 0], leg: [5, 3, 65] },
};
export const LEANING: Stance = { body: { spine: [25, 25, 15], leg: [22, -4, 90] } };
export const HINGED: Stance = { body: { spine: [62, 62, 50], leg: [42, -3, 90] } };
export const SEATED: Stance = { supports: ['seat'], body: { spine: [0, 0, 0], leg: [88, 0, 90] } };
export const SEATED_FRONT: Stance = {
  view: 'front',
  supports: ['seat'],
  body: { spine: [0, 0, 0], leg: [62, -4, 65] },
};
export const CHEST_SUPPORTED: Stance = {
  supports: ['chest-pad'],
  body: { spine: [50, 50, 42], leg: [-14, -46, 50] },
};

/** Returns the stance on a backrest that is `angle` degrees from upright: 90 is a flat bench. */
export function createReclinedStance(angle: number): Stance {
  return {
    supports: ['seat', 'backrest'],
    body: { spine: [-angle, -angle, -angle], leg: [86, 4, 90] },
  };
}

/** Returns an animation that moves the arms from `start` to `end`, with the ankle at the origin. */
export function animateArms(
  { body, ...stanceFields }: Stance,
  start: ArmAngles,
  end: ArmAngles,
  fields: Partial<FigureAnimation> = {},
): FigureAnimation {
  return {
    anchor: 'ankle',
    durationMs: 1100,
    keyframes: [
      { ...body, arm: start },
      { ...body, arm: end },
    ],
    ...stanceFields,
    ...fields,
  };
}

/** Returns `animation` with the result of `getFields` merged into each keyframe. */
export function updateKeyframes(
  animation: FigureAnimation,
  getFields: (keyframe: Keyframe) => Partial<Keyframe>,
): FigureAnimation {
  const updateKeyframe = (keyframe: Keyframe) => ({ ...keyframe, ...getFields(keyframe) });
  const [first, ...others] = animation.keyframes;
  return { ...animation, keyframes: [updateKeyframe(first), ...others.map(updateKeyframe)] };
}

/** Fixes both arms at `arm`, whose angles are relative to an upright torso. */
export function fixArmsToTorso(animation: FigureAnimation, arm: ArmAngles): FigureAnimation {
  return updateKeyframes(animation, ({ spine: [, lean] }) => {
    const angles = [arm[0] - lean, arm[1] - lean] as const;
    return { arm: angles, farArm: angles };
  });
}

export function holdBarOnBack(animation: FigureAnimation): FigureAnimation {
  return fixArmsToTorso(animation, [-36, -178]);
}

export function holdWeightsAtSides(animation: FigureAnimation): FigureAnimation {
  return updateKeyframes(animation, () => ({ arm: [-3, 0], farArm: [-3, 0] }));
}

/** Rotates a side view with parallel limbs counterclockwise about its anchor, and drops its scenery. */
export function rotateFigure(animation: FigureAnimation, angle: number): FigureAnimation {
  return updateKeyframes({ ...animation, scenery: [] }, ({ spine, arm, leg }) => ({
    spine: [spine[0] - angle, spine[1] - angle, spine[2] - angle],
    arm: [arm[0] + angle, arm[1] + angle],
    leg: [leg[0] + angle, leg[1] + angle, leg[2] + angle],
  }));
}

/** Returns an animation that holds `keyframe`, with a slight movement of the head. */
export function holdPose(
  anchor: FigureAnimation['anchor'],
  keyframe: Keyframe,
  fields: Partial<FigureAnimation> = {},
): FigureAnimation {
  const [lowerBack, upperBack, neck] = keyframe.spine;
  return {
    anchor,
    durationMs: 1800,
    supports: ['floor'],
    keyframes: [keyframe, { ...keyframe, spine: [lowerBack, upperBack, neck - 6] }],
    ...fields,
  };
}

/** Returns the `cableOrigins` of a front view: the point and its mirror image. */
export function mirrorPoint(x: number, y: number): Point[] {
  return [
    [x, y],
    [-x, y],
  ];
}
