import { type NativeStackNavigationOptions, Stack, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { HeartRateProvider } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';
import { useAuthenticator, useAuthState } from '@/data/auth/auth-context';
import { useRecord } from '@/data/hooks';
import { OnboardingScreen, PresenceReporter } from '@/features/account';
import { CompetitionRefresher } from '@/features/competitions';
import { PushTokenRegistration } from '@/features/notifications';
import { ReminderScheduler } from '@/features/plans';
import { TrainingProvider, useIsRecordingActivity } from '@/features/training';
import { ActionSheetProvider } from '@/ui/action-sheet';
import { SheetHost } from '@/ui/sheet';
import { AccountProvider } from './account-provider';
import { NotificationRouter } from './notification-router';
import { PendingLinkRouter } from './pending-link-router';
import { TimeZoneRestart } from './time-zone-restart';

const CAMERA_ROUTE_NAMES = ['session', 'bubble'];
const RECORDER_ROUTE_NAMES = [...CAMERA_ROUTE_NAMES, 'outdoor'];

function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  const isRecorder = RECORDER_ROUTE_NAMES.includes(route.name);
  return {
    headerShown: false,
    orientation: CAMERA_ROUTE_NAMES.includes(route.name) ? 'default' : 'portrait_up',
    gestureEnabled: !isRecorder,
    animation: isRecorder ? 'fade' : 'default',
  };
}

/** Returns to Sign-in when the refresh token is rejected, but not during a session or its summary. */
function ExpiryRedirect() {
  const authenticator = useAuthenticator();
  const segments: string[] = useSegments();
  const isRecordingActivity = useIsRecordingActivity();
  const isTraining =
    isRecordingActivity || [...RECORDER_ROUTE_NAMES, 'summary'].includes(segments[1] ?? '');
  useEffect(() => {
    if (!isTraining) void authenticator.signOut();
  }, [authenticator, isTraining]);
  return null;
}

function AccountStack() {
  const { user } = useAccount();
  const profile = useRecord('profiles', user.id);
  if (profile === null) return <OnboardingScreen />;
  return (
    <>
      <CompetitionRefresher />
      <PresenceReporter />
      <ReminderScheduler />
      <Stack screenOptions={getScreenOptions} />
      <NotificationRouter />
      <PendingLinkRouter />
      <PushTokenRegistration />
      <TimeZoneRestart />
    </>
  );
}

export function AccountLayout() {
  const authState = useAuthState();
  if (authState.status !== 'signedIn') return null;
  return (
    <AccountProvider
      key={authState.user.id}
      user={authState.user}
      tokenStore={authState.tokenStore}
    >
      {authState.isExpired && <ExpiryRedirect />}
      <HeartRateProvider>
        <TrainingProvider>
          <SheetHost>
            <ActionSheetProvider>
              <AccountStack />
            </ActionSheetProvider>
          </SheetHost>
        </TrainingProvider>
      </HeartRateProvider>
    </AccountProvider>
  );
}
