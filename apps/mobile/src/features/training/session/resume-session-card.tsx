import { router } from 'expo-router';

import { getSessionView } from '@fitness/domain/session-engine';
import { computeRepCount } from '@fitness/domain/sessions';

import { ExerciseTile } from '@/components/exercises';
import { InterruptedCard } from '@/components/hud';
import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { SESSION_LOG_TOPIC } from '@/data/store/session-log';
import { formatClock, formatCount } from '@/ui/format';
import { colors } from '@/ui/tokens';
import { describePosition, getPlanTitle } from './session-text';
import { useFinishSession } from './use-finish-session';

const readSessionInProgress = (store: LocalStore) => store.sessionLog.replaySessionLog();

/** Renders nothing unless a session was interrupted. */
export function ResumeSessionCard() {
  const state = useLocalQuery([SESSION_LOG_TOPIC], readSessionInProgress);
  const finishSession = useFinishSession();
  if (state === null || state.startedAtMs === null) return null;

  const view = getSessionView(state);
  const exercise = view.phase === 'idle' ? view.lastSet?.step : view.upcomingStep;
  const details = [
    describePosition(state.plan, view),
    formatCount(computeRepCount(view.sets), 'rep'),
    formatClock(view.activeSec),
  ];
  return (
    <InterruptedCard
      tile={exercise && <ExerciseTile exercise={exercise} size={60} color={colors.warning} />}
      label="Session in progress"
      color={colors.warning}
      title={getPlanTitle(state.plan)}
      details={details.join(' · ')}
      onResume={() => router.navigate('/session')}
      onFinish={() => {
        finishSession(state);
        router.push(`/summary/${state.plan.sessionId}`);
      }}
    />
  );
}
