import { getOperatorLinksEndpoint } from '@fitness/domain/operator';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/server/test-server';

const environment = {
  PRIVACY_POLICY_URL: 'https://example.test/privacy',
  TERMS_URL: '',
  CONTACT_EMAIL: 'help@example.test',
};
const server = await setUpTestServer({ environment });

test('responds without a token with the configured links, and null for the others', async () => {
  expect(await server.anonymous.call(getOperatorLinksEndpoint)).toEqual({
    privacyPolicyUrl: 'https://example.test/privacy',
    termsUrl: null,
    contactEmail: 'help@example.test',
  });
});
