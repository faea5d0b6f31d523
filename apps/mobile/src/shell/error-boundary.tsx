import { type ErrorBoundaryProps, router, SplashScreen } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { getSaveErrorMessage } from '@/ui/error-message';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => void SplashScreen.hideAsync(), []);

  async function returnToHome(): Promise<void> {
    await retry();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  return (
    <Screen>
      <EmptyState
        icon={LifeBuoy}
        color={colors.warning}
        title="Something went wrong"
        message={getSaveErrorMessage(error, 'Your workouts and sessions are safe on this phone.')}
      >
        <Button label="Back to Home" variant="accent" onPress={() => void returnToHome()} />
      </EmptyState>
    </Screen>
  );
}
