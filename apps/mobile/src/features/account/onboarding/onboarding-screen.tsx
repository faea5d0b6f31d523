import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, useSyncExternalStore } from 'react';

import { UPDATE_NEEDED_TITLE } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useAuthenticator } from '@/data/auth/auth-context';
import { useIsDownloaded, useUnsupportedRecords } from '@/data/sync/sync-hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { TitleHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { colors } from '@/ui/tokens';
import { OnboardingForm } from './onboarding-form';

/** Waits for the first pull, so that a new phone never replaces the profile of an existing account. */
export function OnboardingScreen() {
  const { sync } = useAccount();
  const authenticator = useAuthenticator();
  const activity = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const isDownloaded = useIsDownloaded('profiles');
  const isUnsupported = useUnsupportedRecords().some(({ table }) => table === 'profiles');

  // Sync is idle here if a corrupt profile was quarantined after the last pull.
  const isPullNeeded = !isDownloaded && activity.status === 'idle';
  useEffect(() => {
    if (isPullNeeded) sync.requestSync();
  }, [isPullNeeded, sync]);

  const footer = (
    <Button label="Sign out" variant="plain" onPress={() => void authenticator.signOut()} />
  );
  if (isUnsupported) {
    return (
      <Screen footer={footer}>
        <EmptyState
          icon={CircleArrowUp}
          color={colors.warning}
          title={UPDATE_NEEDED_TITLE}
          message="Your profile was saved with a newer version. Update to continue; nothing is lost."
        />
      </Screen>
    );
  }
  if (isDownloaded) return <OnboardingForm />;
  return (
    <Screen
      header={<TitleHeader overline="One moment" title="Getting your account" />}
      footer={footer}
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
