import { z } from 'zod';

import { createTextSchema } from '../common/schemas';
import type { Exercise } from './exercise';
import { listGroupsOfMuscles, MUSCLES } from './muscles';

export const CUSTOM_NAME_MAX_LENGTH = 80;
export const CUSTOM_EXERCISE_TYPES = [
  'barbell',
  'dumbbell',
  'machine',
  'bodyweight',
  'assisted',
  'timed',
] as const;
export type CustomExerciseType = (typeof CUSTOM_EXERCISE_TYPES)[number];

export const customNameSchema = createTextSchema(1, CUSTOM_NAME_MAX_LENGTH);
const musclesSchema = z.array(z.enum(MUSCLES)).max(MUSCLES.length);

/** What a user states about an exercise of their own, besides its name. */
export const customTraitsSchema = z.object({
  type: z.enum(CUSTOM_EXERCISE_TYPES),
  primaryMuscles: musclesSchema,
  secondaryMuscles: musclesSchema,
});
export type CustomTraits = z.infer<typeof customTraitsSchema>;

const FIELDS_BY_TYPE: Record<
  CustomExerciseType,
  Pick<Exercise, 'equipment' | 'loadType' | 'hasReps'>
> = {
  barbell: { equipment: 'barbell', loadType: 'external', hasReps: true },
  dumbbell: { equipment: 'dumbbell', loadType: 'external', hasReps: true },
  machine: { equipment: 'machine', loadType: 'external', hasReps: true },
  bodyweight: { equipment: 'none', loadType: 'bodyweight', hasReps: true },
  assisted: { equipment: 'machine', loadType: 'assistance', hasReps: true },
  timed: { equipment: 'none', loadType: 'bodyweight', hasReps: false },
};

/** An exercise that is known only by its name, such as an imported one, can have any load. */
const UNKNOWN_FIELDS = { equipment: 'other', loadType: 'external', hasReps: true } as const;

/** Returns an exercise outside the catalogue. The caller replaces its generic name. */
export function createCustomExercise(id: string, traits: CustomTraits | undefined): Exercise {
  const fields = traits ? FIELDS_BY_TYPE[traits.type] : UNKNOWN_FIELDS;
  const { primaryMuscles = [], secondaryMuscles = [] } = traits ?? {};
  return {
    ...fields,
    id,
    name: 'Exercise',
    movementId: id,
    requiredEquipment: fields.equipment === 'none' ? [] : [fields.equipment],
    variant: null,
    poseModelKey: null,
    cameraFraming: null,
    defaultBpm: 60,
    beatsPerRep: 2,
    primaryMuscles,
    secondaryMuscles,
    muscleGroups: listGroupsOfMuscles([...primaryMuscles, ...secondaryMuscles]),
    instructions: [],
    movementNames: [],
    aliases: [],
    impliedWords: '',
  };
}
