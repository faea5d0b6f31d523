import { screen } from '@testing-library/react-native';

import { buildSession, buildStepResult } from '../factories';
import { fillField, pressControl } from './actions';
import { createSignedInPhone } from './create-phone';

function buildLift(weightKg, repCount, fields = {}) {
  const weightEntries = [{ weightKg, repCount, scannedCode: null }];
  return buildStepResult({ exerciseId: 'bench-press', repCount, weightEntries, ...fields });
}

/** Opens the page from the summary of a session with `stepResults`. */
async function openPage(name, ...stepResults) {
  const phone = await createSignedInPhone();
  const session = buildSession({ stepResults });
  phone.store.save('sessions', session);
  await phone.launchApp(`/summary/${session.id}`);
  await pressControl(new RegExp(`^${name}: `));
}

test('shows the estimated one-rep max of the working sets', async () => {
  await openPage('Bench press', buildLift(100, 10, { isWarmUp: true }), buildLift(80, 6));

  expect(screen.getByLabelText(/^Estimated one-rep max: 96 kg/)).toBeOnTheScreen();
});

test('lists the sets of each session', async () => {
  await openPage('Bench press', buildLift(80, 6, { rpe: 8 }));
  await pressControl('History', 'radio');

  expect(screen.getByLabelText('Set 1: 80 kg × 6, RPE 8')).toBeOnTheScreen();
});

test('opens on the instructions of an exercise that was never done', async () => {
  await (await createSignedInPhone()).launchApp('/exercise?exerciseId=plank');

  expect(await screen.findByRole('radio', { name: 'How to' })).toBeChecked();
});

test('keeps the records of an own exercise that is renamed', async () => {
  const customName = 'Sled 1/2 & back';
  await openPage(customName, buildLift(40, 1, { exerciseId: 'custom', customName }));
  await pressControl('Edit exercise');
  await fillField('Exercise name', 'Sled drag');
  await pressControl('Save exercise');

  expect(screen.getByLabelText(/^Heaviest weight: 40 kg/)).toBeOnTheScreen();
});
