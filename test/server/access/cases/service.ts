import { type AccessCase, expectForAllRoles } from '../access-case';

export const serviceAccessCases: AccessCase[] = ['/health', '/openapi.json'].map((path) => ({
  endpoint: { method: 'GET', path },
  expected: expectForAllRoles(200),
  arrange: async () => ({ input: {} }),
}));
