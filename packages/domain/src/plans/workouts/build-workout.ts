import { clampToRange, sumBy } from '../../common/numbers';
import { createExerciseReference } from '../../exercises/exercise-reference';
import { createTimedStep } from '../../workouts/create-step';
import { createWorkoutDefinition } from '../../workouts/create-workout';
import { estimateWorkSec } from '../../workouts/summarize-workout';
import type { Step, WorkoutDefinition } from '../../workouts/workout';
import type { TrainingPlan } from '../training-plan';
import { getSetCount, type WorkoutLayout } from './layout';
import { createPrescribedStep, getPrescription, type Prescriptions } from './prescription';

const WARM_UP_REST_SEC = 10;
const PLAN_REST_SEC_RANGE = { min: 15, max: 180 };
const REST_INCREMENT_SEC = 5;
const CIRCUIT_ID = 'circuit';

export type PlanWorkout = WorkoutDefinition & { id: string };

function createWarmUp({ warmUpExercises, warmUpStepSec }: WorkoutLayout): Step[] {
  return warmUpExercises.map(({ id }) =>
    createTimedStep(createExerciseReference(id), warmUpStepSec - WARM_UP_REST_SEC, {
      restSec: WARM_UP_REST_SEC,
      isWarmUp: true,
    }),
  );
}

function repeatSets(steps: Step[], setCount: number, isCircuit: boolean): Step[] {
  if (!isCircuit) return steps.flatMap((step) => Array<Step>(setCount).fill(step));
  const round = steps.map((step) => ({ supersetId: CIRCUIT_ID, ...step }));
  return Array<Step[]>(setCount).fill(round).flat();
}

/** The rests take what the sets leave of the plan's minutes. Conditioning runs as a circuit. */
export function buildPlanWorkout(
  plan: TrainingPlan,
  layout: WorkoutLayout,
  prescriptions: Prescriptions,
  isLightWeek: boolean,
): PlanWorkout {
  const warmUp = createWarmUp(layout);
  const setCount = getSetCount(layout, isLightWeek);
  const steps = layout.tracks.map((track) =>
    createPrescribedStep(track, getPrescription(prescriptions, track)),
  );
  const totalRestSec =
    plan.minutes * 60 -
    warmUp.length * layout.warmUpStepSec -
    setCount * sumBy(steps, estimateWorkSec);
  const restCount = setCount * steps.length - 1;
  const restSec = clampToRange(
    Math.round(totalRestSec / restCount / REST_INCREMENT_SEC) * REST_INCREMENT_SEC,
    PLAN_REST_SEC_RANGE,
  );
  const sets = repeatSets(
    steps.map((step) => ({ ...step, restSec })),
    setCount,
    plan.goal === 'conditioning',
  );
  const { id, name } = layout.template;
  return { id, ...createWorkoutDefinition({ name, steps: [...warmUp, ...sets] }) };
}
