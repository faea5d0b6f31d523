export interface PyramidSettings {
  startReps: number;
  peakReps: number;
  repIncrement: number;
}

/** Returns the reps of each level, always including the peak: 2/7/2 gives 2, 4, 6, 7, 6, 4, 2. */
export function computePyramidLevels({
  startReps,
  peakReps,
  repIncrement,
}: PyramidSettings): number[] {
  const ascendingLevels = Array.from(
    { length: Math.ceil((peakReps - startReps) / repIncrement) },
    (_, levelIndex) => startReps + levelIndex * repIncrement,
  );
  return [...ascendingLevels, peakReps, ...[...ascendingLevels].reverse()];
}
