import { getOperatorLinksEndpoint } from '@fitness/domain/operator';

import type { ServerFeature } from '../../feature';

export const operatorFeature: ServerFeature = {
  registerRoutes(router, { config }) {
    router.registerEndpoint(getOperatorLinksEndpoint, async () => ({
      privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
      termsUrl: config.TERMS_URL ?? null,
      contactEmail: config.CONTACT_EMAIL ?? null,
    }));
  },
};
