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
  /** The height of a jump rope's midpoint above the hands. */
  ropeHeight?: number;
}

type HeldEquipment =
  | 'dumbbell'
  | 'dumbbells'
  | 'kettlebell'
  | 'kettlebell-at-chest'
  | 'kettlebells'
  | 'barbell'
  | 'bar'
  | 'band'
  | 'rope'
  | 'foot-plate'
  | 'ankle-pad';

/** A static polyline, such as a bench or a pull-up bar. */
interface SceneryLine {
  radius: number;
  points: readonly Point[];
}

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
  equipment?: HeldEquipment;
  /** The fixed end of a cable whose other end is in the hands. */
  cableOrigin?: Point;
  scenery?: readonly SceneryLine[];
}
