import { router } from 'expo-router';

/** Goes back, or to Home on a screen that a link opened. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
