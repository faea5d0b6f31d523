import type { RecordChange } from '@fitness/domain/sync';

import type { ServerContext } from './context';
import type { Router } from './http/router';

export interface Job {
  /** Unique among all features. */
  name: string;
  /** A crontab pattern in UTC. One process runs each occurrence. */
  schedule?: string;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

/** What a feature contributes to the server. */
export interface ServerFeature {
  registerRoutes(router: Router, context: ServerContext): void | Promise<void>;
  jobs?: readonly Job[];
  /** Returns the feature's rows about `userId` by section name. The export adds the synced tables. */
  exportUserData?(context: ServerContext, userId: string): Promise<Record<string, unknown[]>>;
  /**
   * Runs in the transaction of a push, after its records are stored and with the user locked. A 4xx
   * `ApiError` rejects the write that caused it.
   */
  onRecordsChanged?(context: ServerContext, userId: string, changes: RecordChange[]): Promise<void>;
  /** Runs in the transaction that deletes `userId`, for changes that no foreign key can make. */
  prepareUserDeletion?(context: ServerContext, userId: string): Promise<void>;
}
