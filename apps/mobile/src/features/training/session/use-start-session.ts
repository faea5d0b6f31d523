import { router } from 'expo-router';

import {
  applyVariantChoices,
  isGeneratedWorkout,
  type VariantChoices,
} from '@fitness/domain/plans';
import {
  canEditSets,
  createSessionPlan,
  hasEnded,
  type SessionRequest,
} from '@fitness/domain/session-engine';

import { SAVE_FAILURE_MESSAGE } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import { readIsCameraOff } from './camera-choice';
import { readSessionHistory } from './read-session-history';
import { getPlanTitle } from './session-text';
import { useFinishSession } from './use-finish-session';

/** An attempt has fixed exercises, and a plan has chosen its own variants. */
function applyChoices(
  request: SessionRequest,
  choices: VariantChoices | undefined,
): SessionRequest {
  if (!('workout' in request) || request.attempt || isGeneratedWorkout(request.workout.id))
    return request;
  return { ...request, workout: applyVariantChoices(request.workout, choices) };
}

/**
 * Returns a function that opens a new session, after asking about one that is still in progress.
 * The default `navigation` keeps the calling screen in the stack and ignores a double tap.
 */
export function useStartSession(
  navigation: 'navigate' | 'replace' = 'navigate',
): (request: SessionRequest) => void {
  const { store } = useAccount();
  const { device, dialogs } = useServices();
  const { weightUnit, variantChoices } = useProfile();
  const finishSession = useFinishSession();
  const showToast = useShowToast();

  async function startSession(request: SessionRequest): Promise<void> {
    const currentState = store.sessionLog.replaySessionLog();
    if (currentState !== null && currentState.startedAtMs !== null) {
      const isConfirmed =
        hasEnded(currentState) ||
        (await dialogs.confirm({
          title: 'Session in progress',
          message: `${getPlanTitle(currentState.plan)} is not finished. Save it as it is and start a new session?`,
          confirmLabel: 'Finish and start new',
        }));
      if (!isConfirmed) return;
      finishSession(currentState);
    }
    const plan = createSessionPlan(device.generateId(), applyChoices(request, variantChoices));
    const workoutId = plan.workout?.id ?? null;
    // Against a clock, meeting the targets says nothing about the weight. A plan sets its own.
    const progressionWorkoutId =
      canEditSets(plan) && !isGeneratedWorkout(workoutId) ? workoutId : null;
    store.sessionLog.startSessionLog({
      ...plan,
      isCameraOff: readIsCameraOff(store, plan),
      history: readSessionHistory(store, plan.steps, progressionWorkoutId, weightUnit),
    });
    router[navigation]('/session');
  }

  return (request) => {
    startSession(request).catch((error: unknown) => {
      console.warn('Session start failed', error);
      showToast(SAVE_FAILURE_MESSAGE, 'error');
    });
  };
}
