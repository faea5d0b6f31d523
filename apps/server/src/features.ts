import type { ServerFeature } from './feature';
import { createAccountFeature } from './features/account/feature';
import { analysisFeature } from './features/analysis/feature';
import { authFeature } from './features/auth/feature';
import { competitionsFeature } from './features/competitions/feature';
import { eventsFeature } from './features/events/feature';
import { friendsFeature } from './features/friends/feature';
import { healthFeature } from './features/health/feature';
import { limitsFeature } from './features/limits/feature';
import { linksFeature } from './features/links/feature';
import { mapFeature } from './features/map/feature';
import { notificationsFeature } from './features/notifications/feature';
import { operatorFeature } from './features/operator/feature';
import { presenceFeature } from './features/presence/feature';
import { reportsFeature } from './features/reports/feature';
import { createSyncFeature } from './features/sync/feature';
import { tilesFeature } from './features/tiles/feature';
import { workoutsFeature } from './features/workouts/feature';

const productFeatures = [
  analysisFeature,
  authFeature,
  competitionsFeature,
  eventsFeature,
  friendsFeature,
  healthFeature,
  limitsFeature,
  linksFeature,
  mapFeature,
  notificationsFeature,
  operatorFeature,
  presenceFeature,
  reportsFeature,
  tilesFeature,
  workoutsFeature,
];

export const FEATURES: readonly ServerFeature[] = [
  ...productFeatures,
  createAccountFeature(productFeatures),
  createSyncFeature(productFeatures),
];

export const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
