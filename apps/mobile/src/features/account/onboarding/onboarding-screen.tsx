import { useSyncExternalStore } from 'react';

import { useAccount } from '@/data/account/account-context';
import { useAuthenticator } from '@/data/auth/auth-context';
import { useSetting } from '@/data/hooks';
import { LAST_SYNCED_AT_SETTING } from '@/data/sync/sync-engine';
import { Button } from '@/ui/button';
import { ErrorState } from '@/ui/error-state';
import { TitleHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { OnboardingForm } from './onboarding-form';

/** Waits for the first pull, so that a new phone never replaces the profile of an existing account. */
export function OnboardingScreen() {
  const { sync } = useAccount();
  const authenticator = useAuthenticator();
  const activity = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const [lastSyncedAt] = useSetting(LAST_SYNCED_AT_SETTING);

  if (lastSyncedAt !== null) return <OnboardingForm />;
  return (
    <Screen
      header={<TitleHeader overline="One moment" title="Getting your account" />}
      footer={
        <Button label="Sign out" variant="plain" onPress={() => void authenticator.signOut()} />
      }
    >
      {activity.status === 'failed' ? (
        <ErrorState
          error={activity.error}
          offlineMessage="Connect once to set up this phone. After that you can train offline."
          onRetry={sync.requestSync}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
