import { isLoadedEquipment, type Equipment, type LoadType } from '../equipment';
import type { CameraFraming, Exercise, PoseModelKey } from '../exercise';
import { listGroupsOfMuscles, type ExerciseMuscles } from '../muscles';

const DEFAULT_BPM = 60;

/** The fields that an exercise inherits from its movement, unless it sets them. */
interface InheritedFields extends ExerciseMuscles {
  poseModelKey: PoseModelKey | null;
  /** Takes effect once there is a `poseModelKey`. */
  cameraFraming: CameraFraming;
  defaultBpm?: number;
  beatsPerRep: number;
}

interface ExerciseEntry<Id extends string> extends Partial<InheritedFields> {
  id: Id;
  /** A name without its equipment, such as "Bench press", also matches text that states none. */
  name: string;
  equipment: Equipment;
  support?: 'bench' | 'pull-up-bar';
  variant?: string;
  /** Defaults to what `equipment` implies. */
  loadType?: LoadType;
  /** The first instruction. The movement's instructions follow it. */
  setup: string;
  aliases?: readonly string[];
  /** Added to the movement's. */
  impliedWords?: string;
}

interface Movement<Id extends string, MovementId extends string> extends InheritedFields {
  /** The id of its basic exercise. */
  id: MovementId;
  names: readonly string[];
  impliedWords?: string;
  isCardio?: boolean;
  /** Defaults to true. */
  hasReps?: boolean;
  instructions: readonly string[];
  exercises: readonly ExerciseEntry<Id>[];
}

/** Returns the exercises of `movement`. */
export function defineMovement<const Id extends string, const MovementId extends Id>(
  movement: Movement<Id, MovementId>,
): Exercise<Id, MovementId>[] {
  const { isCardio = false, hasReps = true } = movement;
  return movement.exercises.map((entry) => {
    const fields = { ...movement, ...entry };
    const { equipment, support, poseModelKey, primaryMuscles, secondaryMuscles } = fields;
    const muscleGroups = listGroupsOfMuscles([...primaryMuscles, ...secondaryMuscles]);
    const isLoaded = isLoadedEquipment(equipment) && !isCardio;
    return {
      id: entry.id,
      name: entry.name,
      movementId: movement.id,
      equipment,
      requiredEquipment: [equipment, support ?? 'none'].filter(
        (item): item is Equipment => item !== 'none',
      ),
      variant: entry.variant ?? null,
      loadType: entry.loadType ?? (isLoaded ? 'external' : 'bodyweight'),
      poseModelKey,
      cameraFraming: poseModelKey === null ? null : fields.cameraFraming,
      hasReps,
      defaultBpm: fields.defaultBpm ?? DEFAULT_BPM,
      beatsPerRep: fields.beatsPerRep,
      primaryMuscles,
      secondaryMuscles,
      muscleGroups: isCardio ? ['cardio', ...muscleGroups] : muscleGroups,
      instructions: [entry.setup, ...movement.instructions],
      movementNames: movement.names,
      aliases: entry.aliases ?? [],
      impliedWords: `${movement.impliedWords ?? ''} ${entry.impliedWords ?? ''}`,
    };
  });
}
