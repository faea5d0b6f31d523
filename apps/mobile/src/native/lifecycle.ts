import { AppState } from 'react-native';

import type { Lifecycle } from '@/services/lifecycle';

export function createNativeLifecycle(): Lifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
