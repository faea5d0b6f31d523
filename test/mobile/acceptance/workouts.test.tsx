import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../actions';
import { createSignedInPhone } from '../create-phone';

async function openEditorWithSquat(formatLabel: string) {
  const phone = await createSignedInPhone();
  await phone.launchApp('/workouts/edit');
  await fillField('Name', 'Squat ladder');
  await pressControl('Add exercises');
  await pressControl('Squat', 'checkbox');
  await pressControl('Add 1 exercise');
  await pressControl(formatLabel, 'radio');
  return phone;
}

test('acceptance check 2: a saved Pyramid 2/6/2 shows 5 steps of 2, 4, 6, 4 and 2 reps', async () => {
  await openEditorWithSquat('Pyramid');

  await fillField('Start reps', '2');
  await fillField('Peak reps', '6');
  await fillField('Step size', '2');
  await pressControl('Save');

  const steps = await screen.findAllByLabelText(/^Step \d+:/);
  expect(steps.map((step) => step.props.accessibilityLabel)).toEqual(
    [2, 4, 6, 4, 2].map((repCount, index) => `Step ${index + 1}: Squat, ${repCount} reps`),
  );
});

test('acceptance check 3: an AMRAP cap of 30 seconds blocks Save with the range', async () => {
  const phone = await openEditorWithSquat('AMRAP');

  await fillField('Time cap', '30');
  await pressControl('Save');

  expect(screen.getByText('Enter 60 to 3,600 seconds.')).toBeOnTheScreen();
  expect(phone.store.list('workouts')).toEqual([]);
});
