import { CUSTOM_EXERCISE_ID, type ExerciseReference } from '../exercises/exercise-reference';
import { matchExerciseName } from '../exercises/names/match-exercise-name';
import { NAME_LENGTH_RANGE } from '../workouts/workout';

/** Words that change the equipment or the side, but not the movement. */
const QUALIFIER_PATTERN =
  /\(.*\)|\b(barbell|dumbbell|kettlebell|db|bb|kb|weighted|bodyweight|standing|alternating|(each|per) (side|leg|arm))\b/gi;

/** Turns an identifier such as `wall_ball` into "Wall ball". Other text is unchanged. */
export function humanizeName(name: string): string {
  if (!/^([a-z\d]+(_[a-z\d]+)*|[A-Z\d]+(_[A-Z\d]+)+)$/.test(name)) return name;
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ').toLowerCase();
}

/** Shortens `name` to the limit, and reports that through `addConversion`. */
export function fitName(name: string, addConversion: (message: string) => void): string {
  if (name.length <= NAME_LENGTH_RANGE.max) return name;
  addConversion(`The name is shortened to ${NAME_LENGTH_RANGE.max} characters.`);
  return `${name.slice(0, NAME_LENGTH_RANGE.max - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function isCatalogueName(name: string): boolean {
  if (name === '' || name.length > NAME_LENGTH_RANGE.max) return false;
  return resolveExercise(name).exerciseId !== CUSTOM_EXERCISE_ID;
}

/**
 * Finds the exercise that `name` means. An unknown one keeps its name, and so does a variant of
 * a catalogue exercise, such as "Weighted lunge".
 */
export function resolveExercise(name: string): ExerciseReference {
  const displayName = humanizeName(name);
  const exercise = matchExerciseName(displayName);
  if (exercise !== null) {
    const getLetters = (text: string) => text.toLowerCase().replace(/[^a-z]|s\b/g, '');
    const isSameName = [exercise.name, exercise.id].some(
      (text) => getLetters(text) === getLetters(displayName),
    );
    return {
      exerciseId: exercise.id,
      customName: isSameName || exercise.poseModelKey !== null ? null : displayName,
    };
  }
  const baseExercise = matchExerciseName(displayName.replace(QUALIFIER_PATTERN, ' '));
  return { exerciseId: baseExercise?.id ?? CUSTOM_EXERCISE_ID, customName: displayName };
}
