export const MUSCLE_GROUPS = [
  'legs',
  'glutes',
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
  'cardio',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export type Equipment =
  | 'none'
  | 'dumbbell'
  | 'barbell'
  | 'kettlebell'
  | 'pull-up-bar'
  | 'bench'
  | 'machine'
  | 'band'
  | 'rope';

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
  | 'triceps-extension';

/** What the camera must have in view. */
export type CameraFraming = 'standing' | 'overhead' | 'floor' | 'hanging';

export interface Exercise<Id extends string = string> {
  id: Id;
  name: string;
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
  equipment: Equipment;
  instructions: readonly string[];
  /** Other names in imported files. Case, punctuation and plurals need no alias. */
  aliases: readonly string[];
}
