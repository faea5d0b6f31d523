import type { ServerFeature } from '../../feature';
import { revertAbusiveName } from './display-name';
import { enforceStorageLimit } from './storage';
import { enforceSharingLimits } from './workout-sharing';

export const limitsFeature: ServerFeature = {
  registerRoutes: () => undefined,
  async onRecordsChanged(context, userId, changes) {
    await enforceStorageLimit(context, userId, changes);
    await enforceSharingLimits(context, userId, changes);
    await revertAbusiveName(context, userId, changes);
  },
};
