import { useEffect, useSyncExternalStore } from 'react';

import { hasEnded, type SessionView } from '@fitness/domain/session-engine';

import { useRecordHeartRate } from '@/components/heart-rate';
import { SAVE_FAILURE_MESSAGE, useActiveAudio, useLeaveGuard } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { useKeepScreenAwake } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import { type SessionRunner, TICK_INTERVAL_MS } from './session-runner';
import { useRestNotification } from './use-rest-notification';

/** The engine decides what continues in the background. A call pauses a camera set. */
function useInterruptions(runner: SessionRunner): void {
  const { audio, lifecycle } = useServices();
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) =>
        runner.dispatch({ type: 'setForeground', isForeground }),
      ),
    [lifecycle, runner],
  );
  useEffect(
    () =>
      audio.subscribeToInterruptions(() => {
        const { phase, isCameraOff } = runner.getView();
        if (phase === 'work' && !isCameraOff) runner.dispatch({ type: 'pause' });
      }),
    [audio, runner],
  );
}

/** Ties a session to the clock and the device while its screen is open, and returns its view. */
export function useSessionLifecycle(runner: SessionRunner): SessionView {
  const { store } = useAccount();
  const showToast = useShowToast();
  const view = useSyncExternalStore(runner.subscribe, runner.getView);
  const { status, startedAtMs } = view;

  useKeepScreenAwake();
  useActiveAudio();
  useInterruptions(runner);
  useRestNotification(runner, view);
  useRecordHeartRate(
    status === 'running' && startedAtMs !== null
      ? { sessionId: runner.plan.sessionId, startedAtMs, getTimestampMs: runner.getTimestampMs }
      : null,
  );
  useLeaveGuard({
    isEnabled: status !== 'ready' && !hasEnded(view),
    message: 'What you have done so far is saved.',
    onConfirm: () => runner.dispatch({ type: 'end' }),
  });

  useEffect(() => {
    const timer = setInterval(() => runner.dispatch({ type: 'tick' }), TICK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      // If a link replaced the screen in mid-session, Home now offers to resume it.
      store.sessionLog.releaseSessionLog();
    };
  }, [runner, store]);

  useEffect(
    () =>
      store.exercises.subscribeToReplacements((replacement) =>
        runner.dispatch({ type: 'replaceExercise', ...replacement }),
      ),
    [runner, store],
  );

  useEffect(
    () =>
      runner.subscribeToSaveFailures((error) => {
        console.warn('Session event write failed', error);
        showToast(SAVE_FAILURE_MESSAGE, 'error');
      }),
    [runner, showToast],
  );

  return view;
}
