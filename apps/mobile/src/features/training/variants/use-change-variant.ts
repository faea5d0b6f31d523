import {
  createExerciseReference,
  type Exercise,
  findEasierVariant,
  findHarderVariant,
} from '@fitness/domain/exercises';
import {
  canChangeVariant,
  findActivePlan,
  isExerciseAllowed,
  isGeneratedWorkout,
} from '@fitness/domain/plans';
import { canEditSets, isAttempt } from '@fitness/domain/session-engine';
import { createDefaultStep, type Step } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { readSessionHistory } from '@/features/training/session/read-session-history';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { useSaveVariantChoice } from './use-save-variant-choice';

/** Finds and takes the easier or harder variant of an exercise of the session. */
export function useChangeVariant(runner: SessionRunner) {
  const { store } = useAccount();
  const { weightUnit } = useProfile();
  const saveVariantChoice = useSaveVariantChoice();
  const isPlanSession = isGeneratedWorkout(runner.plan.workout?.id ?? null);

  /** A plan's session offers only what its equipment and exclusions allow. */
  function findVariants(step: Step): { easier: Exercise | null; harder: Exercise | null } {
    if (isAttempt(runner.plan) || !canChangeVariant(step)) return { easier: null, harder: null };
    const plan = isPlanSession ? findActivePlan(store.list('plans')) : null;
    const isAllowed = (exercise: Exercise) => plan === null || isExerciseAllowed(plan, exercise);
    return {
      easier: findEasierVariant(step.exerciseId, isAllowed),
      harder: findHarderVariant(step.exerciseId, isAllowed),
    };
  }

  /** A set in progress that has reps ends with them. Every set that is not started changes. */
  function changeVariant({ exerciseId }: Step, variant: Exercise): void {
    const exercise = createExerciseReference(variant.id);
    const sets = runner.getView().sets.filter(({ step }) => step.exerciseId === exerciseId);
    const history = readSessionHistory(store, [createDefaultStep(exercise)], null, weightUnit);
    runner.dispatch({ type: 'swapExercise', setIds: sets.map(({ id }) => id), exercise, history });
    saveVariantChoice(exerciseId, variant.id);

    const view = runner.getView();
    if (view.phase !== 'work' || view.isSetTable) return;
    if (view.upcomingStep.exerciseId === exerciseId && canEditSets(runner.plan)) {
      runner.dispatch({ type: 'skip' });
    } else if (view.upcomingStep.exerciseId === variant.id && view.status === 'running') {
      // The countdown of a resume gives the time to change position.
      runner.dispatch({ type: 'pause' });
      runner.dispatch({ type: 'resume' });
    }
  }

  return { isPlanSession, findVariants, changeVariant };
}
