import { screen } from '@testing-library/react-native';

import { addMs, buildRepSession, HOUR_MS } from '../../competition-factories';
import { pressControl } from '../actions';
import { addJoinedCompetition } from '../competition-actions';
import { createSignedInPhone } from '../create-phone';

async function openSummaryOf40Reps(endsAt: string): Promise<void> {
  const phone = await createSignedInPhone();
  addJoinedCompetition(phone, { endsAt });
  const session = buildRepSession(new Date(Date.now() - 2 * HOUR_MS), 40);
  phone.store.save('sessions', session);
  await phone.launchApp(`/summary/${session.id}`);
}

test('acceptance check 7: a submitted session of 40 reps appears on the Live Board', async () => {
  await openSummaryOf40Reps(addMs(new Date(), HOUR_MS));

  await pressControl('Submit to competition');
  await pressControl('View board of Winter reps');

  expect(
    await screen.findByLabelText('1st, You, 40 reps', {}, { timeout: 3000 }),
  ).toBeOnTheScreen();
});

test('acceptance check 8: a submission to a closed competition is rejected', async () => {
  await openSummaryOf40Reps(addMs(new Date(), -HOUR_MS));

  await pressControl('Submit to competition');

  expect(await screen.findByText('Competition closed')).toBeOnTheScreen();
});
