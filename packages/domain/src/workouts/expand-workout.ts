import { computeUncountedSetSec } from './create-step';
import { scaleStep } from './level-scale';
import { computePyramidLevels, type PyramidSettings } from './pyramid';
import type { EmomSettings, Step, TabataSettings, WorkoutDefinition } from './workout';

function cycleSteps(steps: readonly Step[], roundCount: number): Step[] {
  const cycleCount = Math.ceil(roundCount / steps.length);
  return Array.from({ length: cycleCount }, () => steps)
    .flat()
    .slice(0, roundCount);
}

function expandTabata(
  steps: readonly Step[],
  { workSec, restSec, roundCount }: TabataSettings,
): Step[] {
  return cycleSteps(steps, roundCount).map(({ isOpen: _isOpen, ...step }) => ({
    ...step,
    targetReps: null,
    targetSec: workSec,
    restSec,
  }));
}

/** A step's rest is what is left of its interval, which only the session can know. */
function expandEmom(steps: readonly Step[], { intervalSec, roundCount }: EmomSettings): Step[] {
  return cycleSteps(steps, roundCount).map((step) => ({
    ...step,
    targetSec: step.targetSec === null ? null : Math.min(step.targetSec, intervalSec),
    restSec: 0,
  }));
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

function expandFormat({ steps, tabata, pyramid, emom }: WorkoutDefinition): Step[] {
  if (tabata !== null) return expandTabata(steps, tabata);
  if (pyramid !== null) return expandPyramid(steps, pyramid);
  if (emom !== undefined) return expandEmom(steps, emom);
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
