import { type CatalogueExercise, EXERCISES } from './catalogue/exercises';

/**
 * Lists the exercises that the counter `poseModelKey` counts, by how often each is in `pastSets`.
 * Among equals, the movement's basic exercise comes first.
 */
export function listVariantsByUse(
  poseModelKey: string,
  pastSets: readonly { exerciseId: string }[],
): CatalogueExercise[] {
  return EXERCISES.filter((exercise) => exercise.poseModelKey === poseModelKey)
    .map((exercise) => ({
      exercise,
      setCount: pastSets.filter((set) => set.exerciseId === exercise.id).length,
      basicRank: exercise.id === poseModelKey ? 0 : 1,
    }))
    .sort((first, second) => second.setCount - first.setCount || first.basicRank - second.basicRank)
    .map(({ exercise }) => exercise);
}
