import type { CompetitionSettings } from '@fitness/domain/competitions';

import { buildCompetitionSettings, HOUR_MS } from '../competition-factories';
import { buildProfile } from '../factories';
import type { SignedInPhone } from './session-actions';

/** Creates another account on the phone's backend. */
export function addAthlete({ backend }: SignedInPhone, displayName: string) {
  const user = backend.findOrCreateUser(`athlete-${backend.listUsers().length}@example.com`);
  backend.saveRecord(user.id, 'profiles', buildProfile({ id: user.id, displayName }));
  return user;
}

/** Adds another user's competition that has been live for three hours, and returns its id. */
export function addCompetition(
  phone: SignedInPhone,
  fields: Partial<CompetitionSettings> = {},
): string {
  const settings = buildCompetitionSettings(new Date(Date.now() - 3 * HOUR_MS), fields);
  return phone.backend.competitions.addCompetition(addAthlete(phone, 'Athlete Z').id, settings);
}

export function addJoinedCompetition(
  phone: SignedInPhone,
  fields: Partial<CompetitionSettings> = {},
): string {
  const id = addCompetition(phone, fields);
  phone.backend.competitions.setStatus(id, phone.user.id, 'joined');
  return id;
}
