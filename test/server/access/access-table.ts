import { makeFriends } from '../make-friends';
import type { TestServer } from '../test-server';
import type { AccessCase, Actors } from './access-case';
import { accountAccessCases } from './cases/account';
import { analysisAccessCases } from './cases/analysis';
import { authAccessCases } from './cases/auth';
import { competitionsAccessCases } from './cases/competitions';
import { eventsAccessCases } from './cases/events';
import { friendsAccessCases } from './cases/friends';
import { linksAccessCases } from './cases/links';
import { mapAccessCases } from './cases/map';
import { notificationsAccessCases } from './cases/notifications';
import { presenceAccessCases } from './cases/presence';
import { reportsAccessCases } from './cases/reports';
import { serviceAccessCases } from './cases/service';
import { syncAccessCases } from './cases/sync';
import { tilesAccessCases } from './cases/tiles';
import { workoutsAccessCases } from './cases/workouts';

export const ACCESS_CASES: AccessCase[] = [
  ...accountAccessCases,
  ...analysisAccessCases,
  ...authAccessCases,
  ...competitionsAccessCases,
  ...eventsAccessCases,
  ...friendsAccessCases,
  ...linksAccessCases,
  ...mapAccessCases,
  ...notificationsAccessCases,
  ...presenceAccessCases,
  ...reportsAccessCases,
  ...serviceAccessCases,
  ...syncAccessCases,
  ...tilesAccessCases,
  ...workoutsAccessCases,
];

export function getRoute(accessCase: AccessCase): string {
  return 'route' in accessCase
    ? accessCase.route
    : `${accessCase.endpoint.method} ${accessCase.endpoint.path}`;
}

export function getCaseName(accessCase: AccessCase): string {
  return `${getRoute(accessCase)} ${accessCase.description ?? ''}`.trim();
}

export async function createActors(server: TestServer): Promise<Actors> {
  const [owner, friend, invitee, stranger] = await Promise.all([
    server.createUser({ displayName: 'Owner' }),
    server.createUser({ displayName: 'Friend' }),
    server.createUser({ displayName: 'Invitee' }),
    server.createUser({ displayName: 'Stranger' }),
  ]);
  await Promise.all([makeFriends(owner, friend), makeFriends(owner, invitee)]);
  return { owner, friend, invitee, stranger };
}
