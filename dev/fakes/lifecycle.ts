import { createObservable } from '@/utilities/emitter';

export function createFakeLifecycle() {
  const isForeground = createObservable(true);
  return {
    isForeground: isForeground.get,
    subscribe: isForeground.subscribe,
    setForeground: isForeground.set,
  };
}
