import { CUSTOM_EXERCISE_ID, type ExerciseReference } from '../exercises/exercise-reference';
import { matchExerciseName } from '../exercises/names/match-exercise-name';
import type { Facts } from './entry';
import { memoizeByText } from './memoize';

const REST_NAME_PATTERN =
  /^(rest|recovery?|break|pause|off|descanso|repos)([ _-]?(day|period|time|interval|between.*))?$/i;
const WARM_UP_PATTERN = /warm(ing)?[ _-]?up|aufwärm|calentamiento|échauffement/i;
const COOL_DOWN_PATTERN = /cool[ _-]?down|warm[ _-]?down|finisher/i;
/** Names a workout, or a group of workouts. */
export const DAY_PATTERN =
  /(?<![a-z]|end of )((mon|tues|wednes|thurs|fri|satur|sun)?day|week|workout|session|tag|woche|d[ií]a|semana|jour)(?![a-z])|^(mon|tue|wed|thu|fri|sat|sun|(mon|diens|donners|frei|sams|sonn)tag|mittwoch|lunes|martes|miércoles|jueves|viernes)(?![a-z])|^w\d+[ds]\d|^\d{4}-\d\d-\d\d/i;

export const isRestName = (name?: string) => REST_NAME_PATTERN.test(name ?? '');

export const findSection = memoizeByText((name): Pick<Facts, 'section'> => {
  if (WARM_UP_PATTERN.test(name)) return { section: 'warmUp' };
  return COOL_DOWN_PATTERN.test(name) ? { section: 'coolDown' } : {};
});

/** Turns an identifier such as `wall_ball` into "Wall ball", and capitalises any other name. */
export function humanizeName(name: string): string {
  const isIdentifier = /^([a-z\d]+(_[a-z\d]+)+|[A-Z\d]+(_[A-Z\d]+)+)$/.test(name);
  const text = isIdentifier ? name.replaceAll('_', ' ').toLowerCase() : name;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats `target_pace: 5:00` as "Target pace: 5:00". */
export const humanizePair = (text: string) =>
  text.replace(/^[^:]+/, humanizeName).replace(/^R(pe|ir)\b/, (key) => key.toUpperCase());

/** Is equal for names that differ only in punctuation, plurals and the order of their words. */
const sortLetters = (text: string) =>
  [...text.toLowerCase().replace(/[^a-z]|s\b/g, '')].sort().join();

/** An unknown exercise keeps its name, and so does a timed one such as "Easy run". */
export const resolveExercise = memoizeByText((name): ExerciseReference => {
  const exercise = matchExerciseName(name);
  const customName = humanizeName(name);
  if (exercise === null) return { exerciseId: CUSTOM_EXERCISE_ID, customName };
  const keepsName = !exercise.hasReps && sortLetters(name) !== sortLetters(exercise.name);
  return { exerciseId: exercise.id, customName: keepsName ? customName : null };
});

export const isCatalogueName = (name?: string) =>
  name !== undefined && resolveExercise(name).exerciseId !== CUSTOM_EXERCISE_ID;
