import { type AccessCase, expectForAllRoles } from '../access-case';

const PUBLIC_PATHS = [
  '/health',
  '/openapi.json',
  '/v1/operator/links',
  '/.well-known/apple-app-site-association',
  '/.well-known/assetlinks.json',
];

export const serviceAccessCases: AccessCase[] = PUBLIC_PATHS.map((path) => ({
  endpoint: { method: 'GET', path },
  expected: expectForAllRoles(200),
  arrange: async () => ({ input: {} }),
}));
