import type { Equipment, LoadType } from './equipment';
import type { ExerciseMuscles, MuscleGroup } from './muscles';

/** Selects the repetition counter's definition of an exercise. */
export type PoseModelKey =
  | 'squat'
  | 'push-up'
  | 'lunge'
  | 'sit-up'
  | 'jumping-jack'
  | 'burpee'
  | 'pull-up'
  | 'high-knees'
  | 'mountain-climber'
  | 'bicep-curl'
  | 'shoulder-press'
  | 'lateral-raise'
  | 'front-raise'
  | 'dumbbell-row'
  | 'triceps-extension'
  | 'jump-squat'
  | 'side-lunge'
  | 'step-up'
  | 'leg-press'
  | 'calf-raise'
  | 'deadlift'
  | 'romanian-deadlift'
  | 'kettlebell-swing'
  | 'glute-bridge'
  | 'hip-thrust'
  | 'thruster'
  | 'bench-press'
  | 'pike-push-up'
  | 'dip'
  | 'lat-pulldown'
  | 'triceps-pushdown'
  | 'crunch'
  | 'bicycle-crunch'
  | 'leg-raise'
  | 'hanging-knee-raise'
  | 'hanging-leg-raise'
  | 'russian-twist'
  | 'butt-kicks'
  | 'jump-rope'
  | 'wall-push-up';

/** What the camera must have in view. */
export type CameraFraming = 'standing' | 'overhead' | 'floor' | 'hanging';

/** A movement with its equipment and variant. Each exercise has its own records. */
export interface Exercise<
  Id extends string = string,
  MovementId extends string = string,
> extends ExerciseMuscles {
  id: Id;
  name: string;
  /** The id of the movement's basic exercise. */
  movementId: MovementId;
  equipment: Equipment;
  /** `equipment` and a bench or bar that it is used with. Empty if nothing is needed. */
  requiredEquipment: readonly Equipment[];
  /** What distinguishes it from the movement besides the equipment, such as "close grip". */
  variant: string | null;
  loadType: LoadType;
  /** Null when the camera cannot count the exercise. Its steps are then timed. */
  poseModelKey: PoseModelKey | null;
  /** Null exactly when `poseModelKey` is null. */
  cameraFraming: CameraFraming | null;
  /** False for holds and continuous movement, such as a plank or a run. */
  hasReps: boolean;
  defaultBpm: number;
  beatsPerRep: number;
  /** The primary group comes first. */
  muscleGroups: readonly MuscleGroup[];
  instructions: readonly string[];
  /** The names of the movement, each of which names the exercise with its variant and equipment. */
  movementNames: readonly string[];
  /** Other complete names. Case, punctuation, plurals and word order need no alias. */
  aliases: readonly string[];
  /** Words that a name can add without meaning another exercise, such as "standing". */
  impliedWords: string;
}
