import { computeUncountedSetSec } from './create-step';
import { scaleStep } from './level-scale';
import { computePyramidLevels, type PyramidSettings } from './pyramid';
import type { Step, TabataSettings, WorkoutDefinition } from './workout';

function expandTabata(
  steps: readonly Step[],
  { workSec, restSec, roundCount }: TabataSettings,
): Step[] {
  const cycleCount = Math.ceil(roundCount / steps.length);
  return Array.from({ length: cycleCount }, () => steps)
    .flat()
    .slice(0, roundCount)
    .map((step) => ({ ...step, targetReps: null, targetSec: workSec, restSec }));
}

/** A timed step without planned reps, such as a plank, is the same at every level. */
function applyPyramidLevel(step: Step, repCount: number): Step {
  if (step.targetReps !== null) return { ...step, targetReps: repCount, plannedRepCount: null };
  if (step.plannedRepCount === null) return step;
  return { ...step, plannedRepCount: repCount, targetSec: computeUncountedSetSec(repCount) };
}

function expandPyramid(steps: readonly Step[], pyramid: PyramidSettings): Step[] {
  return computePyramidLevels(pyramid).flatMap((repCount) =>
    steps.map((step) => applyPyramidLevel(step, repCount)),
  );
}

function expandFormat({ steps, tabata, pyramid }: WorkoutDefinition): Step[] {
  if (tabata !== null) return expandTabata(steps, tabata);
  if (pyramid !== null) return expandPyramid(steps, pyramid);
  return steps;
}

/**
 * Returns the steps in the order in which a session runs them, with `levelScale` applied. No rest
 * follows the last step, except in an AMRAP: its result is one round, which repeats until the cap.
 */
export function expandWorkout(
  definition: WorkoutDefinition,
  levelScale = definition.levelScale,
): Step[] {
  const steps = expandFormat(definition).map((step) => scaleStep(step, levelScale));
  if (definition.format === 'amrap') return steps;
  return steps.map((step, index) => (index === steps.length - 1 ? { ...step, restSec: 0 } : step));
}
