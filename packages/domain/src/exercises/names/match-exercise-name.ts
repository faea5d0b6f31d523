import { EXERCISES, findExercise, type CatalogueExercise } from '../catalogue/exercises';
import { convertToSingular, splitIntoTerms, splitIntoWords } from './split-name';
import { IMPLIED_TERMS_BY_EQUIPMENT, TERMS_BY_EQUIPMENT } from './vocabulary';

const MAX_NAME_LENGTH = 200;

/** One way to name an exercise. A text matches if it has all required terms and only allowed ones. */
interface NamePattern {
  exercise: CatalogueExercise;
  requiredTerms: readonly string[];
  optionalTerms: ReadonlySet<string>;
  /** True for the exercise's name and aliases, which win a tie against a composed name. */
  isListed: boolean;
}

function listOptionalTerms({
  equipment,
  loadType,
  hasReps,
  impliedWords,
}: CatalogueExercise): Set<string> {
  return new Set([
    ...splitIntoTerms(impliedWords),
    ...(TERMS_BY_EQUIPMENT[equipment] ?? []),
    ...(IMPLIED_TERMS_BY_EQUIPMENT[equipment] ?? []),
    ...(loadType === 'bodyweight' ? ['bodyweight', 'weighted'] : []),
    ...(hasReps ? [] : ['hold']),
  ]);
}

/** Returns the names that consist of a movement name, the variant and the equipment. */
function composeNames({ name, movementNames, variant, equipment }: CatalogueExercise): string[] {
  const equipmentTerms = TERMS_BY_EQUIPMENT[equipment] ?? ['bodyweight'];
  const isEquipmentOptional = !splitIntoTerms(name).some((term) => equipmentTerms.includes(term));
  const equipmentTexts = isEquipmentOptional ? ['', ...equipmentTerms] : equipmentTerms;
  return movementNames.flatMap((movementName) =>
    equipmentTexts.map((equipmentText) => `${equipmentText}, ${variant ?? ''}, ${movementName}`),
  );
}

function listPatterns(exercise: CatalogueExercise): NamePattern[] {
  const optionalTerms = listOptionalTerms(exercise);
  const createPattern = (name: string, isListed: boolean) => ({
    exercise,
    requiredTerms: [...new Set(splitIntoTerms(name))],
    optionalTerms,
    isListed,
  });
  return [
    ...[exercise.name, ...exercise.aliases].map((name) => createPattern(name, true)),
    ...composeNames(exercise).map((name) => createPattern(name, false)),
  ];
}

let cachedPatterns: NamePattern[] | undefined;

/** Returns all patterns, the most specific first. The first call builds them. */
function getPatterns(): NamePattern[] {
  cachedPatterns ??= EXERCISES.flatMap(listPatterns).sort(
    (first, second) =>
      second.requiredTerms.length - first.requiredTerms.length ||
      Number(second.isListed) - Number(first.isListed) ||
      Number(second.exercise.variant !== null) - Number(first.exercise.variant !== null),
  );
  return cachedPatterns;
}

let cachedIndexesByTerm: Map<string, number[]> | undefined;

/** Returns the indexes of the patterns whose first required term is `term`. */
function listPatternIndexes(term: string): number[] {
  if (cachedIndexesByTerm === undefined) {
    cachedIndexesByTerm = new Map();
    for (const [index, { requiredTerms }] of getPatterns().entries()) {
      const firstTerm = requiredTerms[0] ?? '';
      cachedIndexesByTerm.set(firstTerm, [...(cachedIndexesByTerm.get(firstTerm) ?? []), index]);
    }
  }
  return cachedIndexesByTerm.get(term) ?? [];
}

function findByTerms(terms: readonly string[]): CatalogueExercise | null {
  const indexes = [...new Set(terms)]
    .flatMap(listPatternIndexes)
    .sort((first, second) => first - second);
  const pattern = indexes
    .flatMap((index) => getPatterns()[index] ?? [])
    .find(
      ({ requiredTerms, optionalTerms }) =>
        requiredTerms.every((term) => terms.includes(term)) &&
        terms.every((term) => requiredTerms.includes(term) || optionalTerms.has(term)),
    );
  return pattern?.exercise ?? null;
}

let cachedExercisesByWord: Map<string, CatalogueExercise> | undefined;

/** Finds an id that is written as one word, such as "JumpingJacks". */
function findByJoinedName(name: string): CatalogueExercise | null {
  const [word, ...otherWords] = splitIntoWords(name);
  if (otherWords.length > 0) return null;
  cachedExercisesByWord ??= new Map(
    EXERCISES.map((exercise) => [convertToSingular(exercise.id.replaceAll('-', '')), exercise]),
  );
  return cachedExercisesByWord.get(word ?? '') ?? null;
}

/**
 * Returns the exercise that `name` means, in any word order and with the usual abbreviations.
 * Every word must be accounted for: one that could mean another exercise gives null.
 */
export function matchExerciseName(name: string): CatalogueExercise | null {
  if (name.length > MAX_NAME_LENGTH) return null;
  return findExercise(name) ?? findByTerms(splitIntoTerms(name)) ?? findByJoinedName(name);
}
