import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '@/services/network';
import { createObservable } from '@/utilities/emitter';

export function createNativeNetwork(): Network {
  const isOnline = createObservable(true);
  const applyState = (state: NetworkState) => isOnline.set(state.isConnected !== false);
  const readState = () => void getNetworkStateAsync().then(applyState, console.warn);

  addNetworkStateListener(applyState);
  // A change while the app is suspended does not reach the listener.
  AppState.addEventListener('change', readState);
  readState();
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
