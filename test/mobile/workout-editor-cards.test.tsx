import { screen } from '@testing-library/react-native';

import type { Profile } from '@fitness/domain/profile';

import { buildStep, buildWorkout } from '../factories';
import { fillField, pressControl } from './actions';
import { createSignedInPhone } from './create-phone';
import { openEditor, STEPS } from './workout-editor-actions';

/** Opens the editor with the card of the squats expanded. */
async function openSquatCard(steps = STEPS, profileFields: Partial<Profile> = {}) {
  const saveWorkout = await openEditor({ steps }, profileFields);
  await pressControl(/^Edit Squat/);
  return async () => (await saveWorkout())?.steps;
}

describe('an exercise card', () => {
  it('applies its values to every set', async () => {
    const saveSteps = await openSquatCard([buildStep()]);
    await fillField('Sets', '2');
    await fillField('Reps', '8');
    await fillField('Weight', '20');
    await fillField('Rest', '1:30');

    const expectedStep = buildStep({ targetReps: 8, plannedWeightKg: 20, restSec: 90 });
    expect(await saveSteps()).toEqual([expectedStep, expectedStep]);
  });

  it('takes a value for one set', async () => {
    const saveSteps = await openSquatCard([buildStep(), buildStep()]);
    await pressControl('Each set', 'checkbox');
    await fillField('Set 2: Reps', '6');

    expect(await saveSteps()).toMatchObject([{ targetReps: 10 }, { targetReps: 6 }]);
  });

  it('takes a BPM for one set', async () => {
    const saveSteps = await openSquatCard([buildStep(), buildStep()]);
    await pressControl('Each set', 'checkbox');
    await pressControl('Set 2 options');
    await fillField('Metronome', '80');
    await pressControl('Done');

    expect(await saveSteps()).toMatchObject([{ bpm: 60 }, { bpm: 80 }]);
  });

  it('stores a weight in pounds as kilograms', async () => {
    const saveSteps = await openSquatCard(STEPS, { weightUnit: 'lb' });
    await fillField('Weight', '22,5');

    expect((await saveSteps())?.[0]?.plannedWeightKg).toBeCloseTo(10.206, 3);
  });

  it('keeps the fields of a newer release', async () => {
    const { fakes, store, launchApp } = await createSignedInPhone();
    const workout = buildWorkout({ steps: [{ ...buildStep(), tempo: '3-1-1' }] });
    fakes.network.setOnline(false);
    store.applyServerRecord('workouts', workout.id, workout);
    await launchApp(`/workouts/${workout.id}`);
    await pressControl('Edit');
    await pressControl(/^Edit Squat/);
    await fillField('Reps', '8');
    await pressControl('Save');

    expect(store.list('workouts')).toMatchObject([{ steps: [{ targetReps: 8, tempo: '3-1-1' }] }]);
  });

  it('expands again when its blank reps block Save', async () => {
    const saveSteps = await openSquatCard();
    await fillField('Reps', '');
    await pressControl(/^Edit Push-up/);
    await saveSteps();

    expect(
      screen.getByRole('button', { name: /^Edit Squat: Enter 1 to 1,000 reps/ }),
    ).toBeExpanded();
  });

  it('flags more than 50 sets', async () => {
    await openSquatCard();
    await fillField('Sets', '50');

    expect(screen.getByText('A workout has 1 to 50 sets. This one has 51.')).toBeOnTheScreen();
  });
});

describe("an exercise's options", () => {
  async function openOptions() {
    const saveSteps = await openSquatCard();
    await pressControl('Options for Squat');
    return saveSteps;
  }

  it('change a rep target to a time', async () => {
    const saveSteps = await openOptions();
    await pressControl('Time', 'radio');
    await pressControl('Done');
    await fillField('Time', '45');

    expect((await saveSteps())?.[0]).toEqual(buildStep({ targetReps: null, targetSec: 45 }));
  });

  it('make the sets open', async () => {
    const saveSteps = await openOptions();
    await pressControl('Open', 'radio');
    await pressControl('Done');

    expect((await saveSteps())?.[0]).toMatchObject({ isOpen: true, targetReps: null });
  });

  it('add a note', async () => {
    const saveSteps = await openOptions();
    await fillField('Note', 'Heels down ');
    await pressControl('Done');

    expect((await saveSteps())?.[0]?.note).toBe('Heels down');
  });

  it('show the range of an invalid BPM', async () => {
    await openOptions();
    await fillField('Metronome', '201');

    expect(screen.getByText('Enter 30 to 200 BPM.')).toBeOnTheScreen();
  });

  it.each([
    ['Remove exercise', ['push-up']],
    ['Move down', ['push-up', 'squat']],
  ])('apply "%s"', async (buttonName, expectedIds) => {
    const saveSteps = await openOptions();
    await pressControl(buttonName);

    expect((await saveSteps())?.map((step) => step.exerciseId)).toEqual(expectedIds);
  });
});
