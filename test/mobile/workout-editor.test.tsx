import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DEFAULT_EMOM, DEFAULT_TABATA } from '@fitness/domain/workouts';

import { buildSavedExercise, buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { createSignedInPhone } from './create-phone';
import { openEditor, STEPS } from './workout-editor-actions';

async function enterSquatWorkout(name: string): Promise<void> {
  await fillField('Name', name);
  await pressControl('Add exercises');
  await pressControl('Squat', 'checkbox');
  await pressControl('Add 1 exercise');
}

describe('a new workout', () => {
  it('asks for a name and an exercise on Save', async () => {
    await (await createSignedInPhone()).launchApp('/workouts/edit');
    await pressControl('Save');

    expect(screen.getByText('Enter a name of 1 to 80 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Add an exercise. A workout has 1 to 50 sets.')).toBeOnTheScreen();
  });

  it("starts at the scale of the user's level", async () => {
    const phone = await createSignedInPhone({ fitnessLevel: 'advanced' });
    await phone.launchApp('/workouts/edit');
    await enterSquatWorkout('Legs');
    await pressControl('Save');

    expect(phone.store.list('workouts')).toMatchObject([{ name: 'Legs', levelScale: 1.3 }]);
  });

  it('shows the adapted target while it is typed', async () => {
    await (await createSignedInPhone({ fitnessLevel: 'advanced' })).launchApp('/workouts/edit');
    await enterSquatWorkout('Legs');
    await fillField('Reps', '15');

    expect(screen.getByLabelText('Reps adapted to 20')).toBeOnTheScreen();
  });

  it('starts at the scale that the user last chose in the editor', async () => {
    await (await createSignedInPhone({ fitnessLevel: 'advanced' })).launchApp('/workouts/edit');
    await enterSquatWorkout('Legs');
    await pressControl('Make it easier');
    await pressControl('Save');
    act(() => router.push('/workouts/edit'));
    await enterSquatWorkout('More legs');

    expect(screen.getByLabelText('Reps adapted to 12')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it.each([
    ['Share', true],
    ['Not now', false],
  ])('asks on Save & Share, and "%s" gives isPublic %s', async (buttonLabel, isPublic) => {
    const saveWorkout = await openEditor();
    expect(await saveWorkout('Save & Share', buttonLabel)).toMatchObject({ isPublic });
  });

  it('saves an EMOM with its settings', async () => {
    const saveWorkout = await openEditor();
    await pressControl('EMOM', 'radio');
    await fillField('Every', '90');

    expect(await saveWorkout()).toMatchObject({ format: 'emom', emom: { intervalSec: 90 } });
  });

  it('removes the settings of an EMOM that becomes a standard workout', async () => {
    const saveWorkout = await openEditor({ format: 'emom', emom: DEFAULT_EMOM });
    await pressControl('Standard', 'radio');

    expect(await saveWorkout()).not.toHaveProperty('emom');
  });

  it('leaves untouched steps as they were stored', async () => {
    const steps = STEPS.map((step) => ({ ...step, supersetId: 'imported' }));
    const saveWorkout = await openEditor({ steps });
    await fillField('Name', 'Renamed');

    expect(await saveWorkout()).toMatchObject({ name: 'Renamed', steps });
  });

  it('says offline that Save & Share has not shared yet', async () => {
    const phone = await createSignedInPhone();
    const workout = buildWorkout({ steps: STEPS });
    phone.store.save('workouts', workout);
    phone.fakes.network.setOnline(false);
    await phone.launchApp(`/workouts/${workout.id}`);
    await pressControl('Edit');
    await pressControl('Save & Share');
    await respondToConfirmation('Share');

    expect(screen.getByText(/It will be shared when you are online/)).toBeOnTheScreen();
  });

  it('saves only the settings of the chosen format', async () => {
    const saveWorkout = await openEditor({ format: 'amrap', amrapCapSec: 300 });
    await fillField('Time cap', '30');
    await pressControl('Tabata', 'radio');

    expect(await saveWorkout()).toMatchObject({
      format: 'tabata',
      tabata: DEFAULT_TABATA,
      amrapCapSec: null,
    });
  });

  it('flags the peak when the start is raised above it', async () => {
    await openEditor();
    await pressControl('Pyramid', 'radio');
    await fillField('Start reps', '12');

    expect(await screen.findByText('The peak must be above the start of 12.')).toBeOnTheScreen();
  });

  it('flags a pyramid that expands to more than 50 steps', async () => {
    await openEditor();
    await pressControl('Pyramid', 'radio');
    await fillField('Peak reps', '40');

    expect(await screen.findByText(/^This pyramid is too long/)).toBeOnTheScreen();
  });

  it('adds an exercise that is not in the catalogue as a timed step', async () => {
    const saveWorkout = await openEditor();
    await pressControl('Add exercises');
    await fillField('Search exercises', 'Sled drag');
    await pressControl('Add “Sled drag” as your own');
    await pressControl('Save exercise');
    await pressControl('Add 1 exercise');

    expect((await saveWorkout())?.steps[2]).toMatchObject({
      customName: 'Sled drag',
      targetReps: null,
      targetSec: 30,
    });
  });

  it('keeps unsaved changes when the user declines to discard them', async () => {
    await openEditor();
    await fillField('Name', 'Changed');
    await pressControl('Back');
    await respondToConfirmation('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  });
});

it('follows an own exercise that is renamed while the editor is open', async () => {
  const phone = await createSignedInPhone();
  const exercise = buildSavedExercise();
  phone.store.exercises.saveExercise(exercise);
  await phone.launchApp('/workouts/edit');
  await fillField('Name', 'Sleds');
  await pressControl('Add exercises');
  await pressControl(exercise.name, 'checkbox');
  await pressControl('Add 1 exercise');
  await pressControl('Add exercises');
  await pressControl(`About ${exercise.name}`);
  await pressControl('Edit exercise');
  await fillField('Exercise name', 'Prowler');
  await pressControl('Save exercise');
  await pressControl('Close');
  await pressControl('Save');

  expect(phone.store.list('workouts')[0].steps[0].customName).toBe('Prowler');
});
