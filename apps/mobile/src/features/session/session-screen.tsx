import { Redirect, router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useEffectEvent, useState } from 'react';

import { hasEnded } from '@fitness/domain/session-engine';

import { useAccount } from '../../data/account/account-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { colors } from '../../ui/tokens';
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

  const saveEndedSession = useEffectEvent(() => {
    if (hasEnded(runner.getView())) saveSession();
  });
  useEffect(() => {
    // The app can have been killed between the last event and the save.
    queueMicrotask(() => saveEndedSession());
    return runner.subscribe(() => saveEndedSession());
  }, [runner]);

  if (!hasSaveFailed) return <ActiveSession runner={runner} />;
  return (
    <Screen>
      <EmptyState
        icon={HardDrive}
        color={colors.error}
        title="Session not saved"
        message="Your phone may be out of storage. Free up some space, then try again."
      >
        <Button label="Retry" variant="accent" onPress={saveSession} />
      </EmptyState>
    </Screen>
  );
}

export function SessionScreen() {
  const { store } = useAccount();
  const [runner] = useState(() => openSessionRunner(store, () => Date.now()));
  return runner ? <SessionFlow runner={runner} /> : <Redirect href="/" />;
}
