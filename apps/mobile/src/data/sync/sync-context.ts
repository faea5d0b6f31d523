import type { ApiClient } from '@/data/api/api-client';
import type { LocalStore } from '@/data/store/local-store';

export interface SyncContext {
  store: LocalStore;
  api: ApiClient;
  /** The id of this launch. */
  deviceId: string;
}
