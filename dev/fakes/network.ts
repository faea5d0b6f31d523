import type { Network } from '@/services/network';
import type { Transport } from '@/services/transport';
import { createObservable } from '@/utilities/emitter';

const ABNORMAL_CLOSE_CODE = 1006;

export function createFakeNetwork() {
  const isOnline = createObservable(true);
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe, setOnline: isOnline.set };
}

/** Returns a transport whose requests and sockets fail while `network` is offline. */
export function routeThroughNetwork(transport: Transport, network: Network): Transport {
  return {
    baseUrl: transport.baseUrl,
    send: (request) =>
      network.isOnline()
        ? transport.send(request)
        : Promise.reject(new Error('network is offline')),
    openSocket(path, listeners) {
      if (!network.isOnline()) {
        void Promise.resolve().then(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
        return { send: () => undefined, close: () => undefined };
      }
      const unsubscribe = network.subscribe(() => socket.close());
      const socket = transport.openSocket(path, {
        ...listeners,
        onClose(closeCode) {
          unsubscribe();
          listeners.onClose(closeCode);
        },
      });
      return socket;
    },
  };
}
