import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AuthContext, useAuthState } from '@/data/auth/auth-context';
import { PushTokenRevocation } from '@/features/notifications';
import { useServices } from '@/services/services-context';
import { DoubleTapGuard } from '@/ui/double-tap-guard';
import { setUses24HourClock } from '@/ui/format';
import { ToastProvider } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { useStartedAuthenticator } from './use-started-authenticator';

const FONT_ASSETS = {
  BarlowCondensed_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
    primary: colors.accent,
  },
};

function RootStack() {
  const { status } = useAuthState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade', orientation: 'portrait_up' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

/** Reads the phone's time format at launch, and again on each return from its settings. */
function usePhoneTimeFormat(): void {
  const { device, lifecycle } = useServices();
  useEffect(() => {
    const applyTimeFormat = () => setUses24HourClock(device.uses24HourClock());
    applyTimeFormat();
    return lifecycle.subscribe(applyTimeFormat);
  }, [device, lifecycle]);
}

export function RootLayout() {
  usePhoneTimeFormat();
  const authenticator = useStartedAuthenticator();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      <ThemeProvider value={NAVIGATION_THEME}>
        <AuthContext value={authenticator}>
          <PushTokenRevocation />
          <ToastProvider>
            <DoubleTapGuard>
              <RootStack />
            </DoubleTapGuard>
          </ToastProvider>
        </AuthContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
