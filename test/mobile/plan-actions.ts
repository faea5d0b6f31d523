import { getDayNumber } from '@fitness/domain/plans';

import { readActivePlan } from '@/features/plans/read-plan';
import { buildPlan } from '../plan-factories';
import { createSignedInPhone } from './create-phone';

/** The tests start on a Wednesday, which is the first of the plan's days. */
export async function createPhoneWithPlan(settings = {}) {
  const phone = await createSignedInPhone();
  phone.store.save('plans', buildPlan(settings, new Date(Date.now() - 3_600_000)));
  return phone;
}

export function readPlan({ store, user }) {
  return readActivePlan(store, store.get('profiles', user.id), getDayNumber(new Date()));
}

export function readNextWorkout(phone) {
  return readPlan(phone).schedule[0].workout;
}
