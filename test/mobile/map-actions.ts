import { randomUUID } from 'node:crypto';

import type { EventInput } from '@fitness/domain/events';

import { buildEventInput } from '../event-factories';
import { createSignedInPhone } from './create-phone';

export const ZAGREB = { lat: 45.81, lng: 15.98 };

export async function createPhoneInSplit(...events: Partial<EventInput>[]) {
  const phone = await createSignedInPhone();
  phone.fakes.location.setPermission('granted');
  for (const fields of events) {
    phone.backend.map.saveEvent(randomUUID(), randomUUID(), buildEventInput(new Date(), fields));
  }
  return phone;
}
