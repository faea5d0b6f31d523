import { screen } from '@testing-library/react-native';

import { SAMPLE_WORKOUT_FILE } from '../../support/sample-workout-file';
import { fillField, pressControl } from '../actions';
import { createSignedInPhone } from '../create-phone';

async function chooseFile(content) {
  const phone = await createSignedInPhone();
  phone.fakes.files.setPickedFile('plan.yml', content);
  await phone.launchApp('/workouts/import');
  await pressControl('Choose a file');
  return phone;
}

test('acceptance check 10: confirming the preview of a yml export creates its workouts in the Library', async () => {
  await chooseFile(SAMPLE_WORKOUT_FILE);
  expect(
    await screen.findAllByRole('checkbox', { name: /^(Upper body A|Lunch Tabata)$/ }),
  ).toHaveLength(2);
  await pressControl('Import 2 workouts');

  expect(
    await screen.findAllByRole('button', { name: /^(Upper body A|Lunch Tabata),/ }),
  ).toHaveLength(2);
});

test('an unticked workout is not created', async () => {
  const { store } = await chooseFile(SAMPLE_WORKOUT_FILE);
  await pressControl('Upper body A', 'checkbox');
  await pressControl('Import 1 workout');

  expect(store.list('workouts').map(({ name }) => name)).toEqual(['Lunch Tabata']);
});

test('a failure while saving creates none of the workouts', async () => {
  const { database, store } = await chooseFile(SAMPLE_WORKOUT_FILE);
  database.execute(`CREATE TRIGGER full_disk BEFORE INSERT ON workouts WHEN (SELECT count(*) FROM workouts) > 0
    BEGIN SELECT raise(ABORT, 'disk is full'); END`);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressControl('Import 2 workouts');

  expect(store.list('workouts')).toEqual([]);
});

test('the chosen unit applies to each weight that has none', async () => {
  const { store } = await chooseFile('exercises: [Squat 1x5 @ 100, Squat 1x5 @ 60 kg]');
  await pressControl('lb', 'radio');
  await pressControl('Import 1 workout');

  expect(store.list('workouts')[0].steps).toMatchObject([
    { plannedWeightKg: 45.359 },
    { plannedWeightKg: 60 },
  ]);
});

test('a changed match applies to every workout of the file', async () => {
  const { store } = await chooseFile('Monday: [Kniebeuge 1x5]\nFriday: [Kniebeuge 1x8]');
  await pressControl(/^0 of 1 exercise matched/);
  await pressControl(/^Kniebeuge, No match/);
  await fillField('Search exercises', 'goblet squat');
  await pressControl(/^Goblet squat/);
  await pressControl('Close');
  await pressControl('Import 2 workouts');

  expect(store.list('workouts').map(({ steps }) => steps[0].exerciseId)).toEqual([
    'goblet-squat',
    'goblet-squat',
  ]);
});
