import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { SaveFailureScreen } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { navigateBack } from '@/ui/navigate-back';
import { ActiveSession } from './active-session';
import { openSessionRunner, type SessionRunner } from './session-runner';
import { useFinishSession } from './use-finish-session';

/** Shows the session until it ends, then saves it and opens its summary. */
function SessionFlow({ runner }: { runner: SessionRunner }) {
  const finishSession = useFinishSession();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveSession(): void {
    try {
      const session = finishSession(runner.getState());
      if (session) router.replace(`/summary/${session.id}`);
      else navigateBack();
    } catch (error) {
      console.warn('Session save failed', error);
      setHasSaveFailed(true);
    }
  }

  return hasSaveFailed ? (
    <SaveFailureScreen onRetry={saveSession} />
  ) : (
    <ActiveSession runner={runner} onEnd={saveSession} />
  );
}

export function SessionScreen() {
  const { store } = useAccount();
  const { clock } = useServices();
  const [runner] = useState(() => openSessionRunner(store, clock));
  return runner ? <SessionFlow runner={runner} /> : <Redirect href="/" />;
}
