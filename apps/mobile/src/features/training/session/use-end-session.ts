import { hasLoggedWork } from '@fitness/domain/session-engine';

import { useServices } from '@/services/services-context';
import type { SessionRunner } from './session-runner';
import { hasSeveralSteps } from './set-groups';

/** Returns a function that ends the session, and asks first while sets remain. */
export function useEndSession(runner: SessionRunner): () => void {
  const { dialogs } = useServices();

  async function endSession(): Promise<void> {
    const view = runner.getView();
    const hasSetsLeft =
      view.status !== 'ready' && view.phase !== 'idle' && hasSeveralSteps(runner.plan, view);
    const isConfirmed =
      !hasSetsLeft ||
      (await dialogs.confirm({
        title: 'End session?',
        message: hasLoggedWork(runner.getState())
          ? 'The workout is not finished. What you have done so far is saved.'
          : 'You have not logged anything yet, so the session will be discarded.',
        confirmLabel: 'End session',
        cancelLabel: 'Keep going',
      }));
    if (isConfirmed) runner.dispatch({ type: 'end' });
  }

  return () => void endSession();
}
