import { useEffect, useEffectEvent } from 'react';

import { getExerciseName } from '@fitness/domain/exercises';
import { getPhaseRemainingMs, type SessionView } from '@fitness/domain/session-engine';

import { useProfile, useSetting } from '@/data/hooks';
import type { Setting } from '@/data/store/settings';
import { useIsForeground } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import type { SessionRunner } from './session-runner';
import { describeTarget } from './session-text';

const NOTIFICATION_ID = 'session-timer';
const HAS_ASKED_SETTING: Setting<boolean> = { key: 'hasAskedForRestAlerts', defaultValue: false };

function logFailure(error: unknown): void {
  console.warn('Rest notification failed', error);
}

/** Returns the notification of the timer that would continue in the background, or null. */
function useTimerText(view: SessionView) {
  const { weightUnit } = useProfile();
  if (view.status !== 'running' || view.phase === 'idle' || view.remainingSec === null) return null;
  const name = getExerciseName(view.upcomingStep);
  if (view.phase === 'rest') {
    const body = `Next: ${name} · ${describeTarget(view.upcomingSet, weightUnit)}`;
    return { title: 'Rest is over', body };
  }
  return view.phase === 'work' && view.isCameraOff ? { title: 'Time is up', body: name } : null;
}

/** The prompt would interrupt a hands-free session, so there it waits until the user has left once. */
function usePermissionPrompt(hasTimer: boolean, isSetTable: boolean): void {
  const { lifecycle, notifications } = useServices();
  const [hasAsked, setHasAsked] = useSetting(HAS_ASKED_SETTING);
  useEffect(() => {
    if (!hasTimer || hasAsked) return;
    function requestPermission(): void {
      notifications
        .requestPermission()
        .then(() => setHasAsked(true))
        .catch(logFailure);
    }
    if (isSetTable) return requestPermission();
    return lifecycle.subscribe((isForeground) => isForeground && requestPermission());
  }, [hasTimer, isSetTable, hasAsked, setHasAsked, lifecycle, notifications]);
}

/** Keeps one notification scheduled for the end of the current rest or timed set. */
export function useRestNotification(runner: SessionRunner, view: SessionView): void {
  const { notifications } = useServices();
  const isForeground = useIsForeground();
  const text = useTimerText(view);
  usePermissionPrompt(text !== null, view.isSetTable);

  const updateNotification = useEffectEvent(() => {
    const remainingMs = getPhaseRemainingMs(runner.getState());
    if (text !== null && remainingMs !== Infinity) {
      const trigger = { delaySec: Math.max(1, Math.round(remainingMs / 1000)) };
      notifications
        .schedule({ ...text, id: NOTIFICATION_ID, channel: 'rest', path: '/session', trigger })
        .catch(logFailure);
    } else if (isForeground) {
      // In the background, the timer has just run out and its notification must stay.
      notifications.cancel(NOTIFICATION_ID).catch(logFailure);
    }
  });
  const timerKey =
    text === null || view.phase === 'idle'
      ? null
      : [text.body, view.phase, view.upcomingSet.id, view.restDurationSec].join();
  // Leaving the foreground schedules again, because the permission can have been granted since.
  useEffect(() => updateNotification(), [timerKey, isForeground]);
  useEffect(
    () => () => void notifications.cancel(NOTIFICATION_ID).catch(logFailure),
    [notifications],
  );
}
