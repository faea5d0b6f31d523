import type { Endpoint, EndpointInput } from '@fitness/domain/api';

import type { RequestInput } from '../test-client';
import type { TestServer } from '../test-server';
import type { TestUser } from '../test-user';

export const SIGNED_IN_ROLES = ['stranger', 'friend', 'invitee', 'owner'] as const;
type SignedInRole = (typeof SIGNED_IN_ROLES)[number];
export type Role = SignedInRole | 'anonymous';

/** `friend` and `invitee` are friends of `owner`. A case invites `invitee` where that applies. */
export type Actors = Record<SignedInRole, TestUser>;

/** A status code, or a 200 whose body does (`visible`) or does not (`hidden`) hold the marker. */
export type Outcome = number | 'visible' | 'hidden';

interface Arranged<Input> {
  input: Input;
  /** Text that identifies the owner's data. No error response may hold it. */
  marker?: string;
}

interface CaseBase {
  /** Distinguishes several cases of one route. */
  description?: string;
}

interface EndpointAccessCase extends CaseBase {
  endpoint: Pick<Endpoint, 'method' | 'path'>;
  expected: Record<Role, Outcome>;
  arrange(actors: Actors, server: TestServer): Promise<Arranged<RequestInput>>;
}

/** A case for a route that `send` cannot reach, such as a WebSocket. */
interface CustomAccessCase extends CaseBase {
  /** As `METHOD /path`. */
  route: string;
  expected: Record<Role, Outcome>;
  /** Arranges the data, tries the route as `caller` (null is anonymous) and returns the outcome. */
  tryAccess(caller: TestUser | null, actors: Actors, server: TestServer): Promise<Outcome>;
}

export type AccessCase = EndpointAccessCase | CustomAccessCase;

/** `arrange` runs once per role, with new actors. Its input also seeds the malformed-input test. */
export function defineAccessCase<Definition extends Endpoint>(
  accessCase: CaseBase & {
    endpoint: Definition;
    /** `anonymous` defaults to 401. */
    expected: Record<SignedInRole, Outcome> & { anonymous?: Outcome };
    arrange(actors: Actors, server: TestServer): Promise<Arranged<EndpointInput<Definition>>>;
  },
): AccessCase {
  return { ...accessCase, expected: { anonymous: 401, ...accessCase.expected } };
}

export function expectForSignedInRoles(outcome: Outcome): Record<SignedInRole, Outcome> {
  return { stranger: outcome, friend: outcome, invitee: outcome, owner: outcome };
}

export function expectForAllRoles(outcome: Outcome): Record<Role, Outcome> {
  return { ...expectForSignedInRoles(outcome), anonymous: outcome };
}
