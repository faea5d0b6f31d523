import type { ExerciseId } from '@fitness/domain/exercises';

/** [x, y] in figure units: the figure is about 88 tall, faces +x, and y points up. */
export type Point = readonly [x: number, y: number];

// A limb angle is absolute, in degrees: 0 points down, 90 forward and 180 up.
export type ArmAngles = readonly [upperArm: number, forearm: number];
export type LegAngles = readonly [thigh: number, shin: number, foot: number];

/** Degrees of forward lean from upright. */
type SpineAngles = readonly [lowerBack: number, upperBack: number, neck: number];

export interface Keyframe {
  spine: SpineAngles;
  arm: ArmAngles;
  leg: LegAngles;
  /** Defaults to `arm`. In the front view, the far limbs are the left ones and are mirrored. */
  farArm?: ArmAngles;
  /** Defaults to `leg`. */
  farLeg?: LegAngles;
  /** The position of the animation's `anchor`. Defaults to the origin. */
  offset?: Point;
  /** How far the shoulders are raised towards the ears. */
  shoulderLift?: number;
  /** The height of a jump rope's midpoint above the hands. */
  ropeHeight?: number;
}

export type HeldEquipment =
  | 'dumbbell'
  | 'dumbbells'
  | 'kettlebell'
  | 'kettlebell-at-chest'
  | 'kettlebells'
  | 'barbell'
  | 'landmine'
  | 'plate'
  | 'bar'
  | 'band'
  | 'rope'
  | 'foot-plate'
  | 'ankle-pad';

/** A static polyline, such as a bench or a pull-up bar. */
export interface SceneryLine {
  radius: number;
  points: readonly Point[];
}

/** Scenery that is positioned by the joints of the still pose. */
export type Support =
  | 'floor'
  | 'seat'
  | 'backrest'
  | 'chest-pad'
  | 'arm-pad'
  | 'hand-wall'
  | 'hand-box'
  | 'foot-box'
  | 'hand-rail'
  | 'barbell-rails'
  | 'weight-stack';

export interface FigureAnimation {
  /** Defaults to 'side'. */
  view?: 'side' | 'front';
  /** The joint that stays in place while the angles change. */
  anchor: 'toe' | 'ankle' | 'knee' | 'hip' | 'shoulder' | 'elbow' | 'wrist';
  /** The duration of one pass from the first keyframe to the last. */
  durationMs: number;
  /** A cycle continues from the last keyframe to the first. Other animations play back in reverse. */
  isCycle?: boolean;
  keyframes: readonly [Keyframe, ...Keyframe[]];
  /** The keyframe of the still illustration. Defaults to the last. */
  stillIndex?: number;
  /** Dumbbells, a barbell and no value are replaced by the equipment of the exercise. */
  equipment?: HeldEquipment;
  /** The fixed end of a cable, band or lever: one for the near side, or one for each side. */
  cableOrigins?: readonly Point[];
  /** The joint at the moving end. Defaults to 'wrist'. */
  cableJoint?: 'wrist' | 'ankle';
  cableRadius?: number;
  /** A machine's pad or a hanging weight, which follows `joint` at a fixed `offset`. */
  pad?: { joint: 'ankle' | 'knee' | 'hip' | 'shoulder' | 'elbow'; offset: Point };
  supports?: readonly Support[];
  scenery?: readonly SceneryLine[];
}

export type ExerciseAnimations = Partial<Record<ExerciseId, FigureAnimation>>;
