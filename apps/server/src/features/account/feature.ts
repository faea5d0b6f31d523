import {
  deleteAccountEndpoint,
  exchangeDeletionsEndpoint,
  exportAccountEndpoint,
} from '@fitness/domain/account';

import type { ServerFeature } from '../../feature';
import { exportAccount } from './export';
import { deleteAccount, exchangeDeletions } from './service';

/** Creates the feature that exports and deletes what `features` store about a user. */
export function createAccountFeature(features: readonly ServerFeature[]): ServerFeature {
  return {
    registerRoutes(router, context) {
      router.registerEndpoint(exportAccountEndpoint, ({ userId }) =>
        exportAccount(context, features, userId),
      );
      router.registerEndpoint(deleteAccountEndpoint, ({ userId }) =>
        deleteAccount(context, features, userId),
      );
      router.registerEndpoint(exchangeDeletionsEndpoint, async ({ body }) => ({
        deletions: await exchangeDeletions(context, features, body),
      }));
    },
  };
}
