import { fireEvent, screen } from '@testing-library/react-native';

import type { Profile } from '@fitness/domain/profile';
import { DEFAULT_TABATA, type Workout } from '@fitness/domain/workouts';

import { buildStep, buildWorkout } from '../factories';
import { answerConfirmation, fillField, pressControl } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';

const STEPS = [buildStep(), buildStep({ exerciseId: 'push-up' })];

/** Opens the editor from a workout's detail. Returns a function that saves and reads the workout. */
async function openEditor(
  workoutFields: Partial<Workout> = {},
  profileFields: Partial<Profile> = {},
) {
  const phone = await createSignedInPhone(profileFields);
  const workout = buildWorkout({ steps: STEPS, ...workoutFields });
  phone.store.save('workouts', workout);
  await phone.launchApp(`/workouts/${workout.id}`);
  await pressControl('Edit');
  return async (buttonName = 'Save') => {
    await pressControl(buttonName);
    return phone.store.get('workouts', workout.id);
  };
}

describe('a new workout', () => {
  it('asks for a name and an exercise on Save', async () => {
    await (await createSignedInPhone()).launchApp('/workouts/edit');
    await pressControl('Save');

    expect(screen.getByText('Enter a name of 1 to 80 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Add an exercise. A workout has 1 to 50 steps.')).toBeOnTheScreen();
  });

  it("starts at the scale of the user's level", async () => {
    const phone = await createSignedInPhone({ fitnessLevel: 'advanced' });
    await phone.launchApp('/workouts/edit');
    await fillField('Name', 'Legs');
    await pressControl('Add exercise');
    await pressControl('Squat');
    await pressControl('Save');

    expect(phone.store.list('workouts')).toMatchObject([{ name: 'Legs', levelScale: 1.3 }]);
  });
});

describe('the editor', () => {
  it('makes the workout public on Save & Share', async () => {
    const saveWorkout = await openEditor();
    expect(await saveWorkout('Save & Share')).toMatchObject({ isPublic: true });
  });

  it('says offline that Save & Share has not shared yet', async () => {
    const phone = await createSignedInPhone();
    const workout = buildWorkout({ steps: STEPS });
    phone.store.save('workouts', workout);
    phone.fakes.network.setOnline(false);
    await phone.launchApp(`/workouts/${workout.id}`);
    await pressControl('Edit');
    await pressControl('Save & Share');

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

  it('reorders steps through an accessibility action', async () => {
    const saveWorkout = await openEditor();
    fireEvent(screen.getByLabelText(/^Edit step 2/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime();

    expect((await saveWorkout())?.steps).toMatchObject([
      { exerciseId: 'push-up' },
      { exerciseId: 'squat' },
    ]);
  });

  it('adds an exercise that is not in the catalogue as a timed step', async () => {
    const saveWorkout = await openEditor();
    await pressControl('Add exercise');
    await fillField('Search exercises', 'Sled drag');
    await pressControl('Add “Sled drag” as your own');
    await pressControl('Save exercise');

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
    await answerConfirmation('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  });
});

describe('the step sheet', () => {
  it('changes a rep target to seconds', async () => {
    const saveWorkout = await openEditor();
    await pressControl(/^Edit step 1/);
    await pressControl('Seconds', 'radio');
    await fillField('Time', '45');
    await pressControl('Done');

    expect((await saveWorkout())?.steps[0]).toEqual(buildStep({ targetReps: null, targetSec: 45 }));
  });

  it('stores a weight in pounds as kilograms', async () => {
    const saveWorkout = await openEditor({}, { weightUnit: 'lb' });
    await pressControl(/^Edit step 1/);
    await fillField('Planned weight (optional)', '22,5');
    await pressControl('Done');

    expect((await saveWorkout())?.steps[0]?.plannedWeightKg).toBeCloseTo(10.206, 3);
  });

  it('shows the range of an invalid BPM', async () => {
    await openEditor();
    await pressControl(/^Edit step 1/);
    await fillField('Metronome', '201');
    await pressControl('Done');

    expect(screen.getByText('Enter 30 to 200 BPM.')).toBeOnTheScreen();
  });

  it.each([
    ['Remove step', ['push-up']],
    ['Duplicate step', ['squat', 'squat', 'push-up']],
  ])('applies "%s"', async (buttonName, expectedIds) => {
    const saveWorkout = await openEditor();
    await pressControl(/^Edit step 1/);
    await pressControl(buttonName);

    expect((await saveWorkout())?.steps.map((step) => step.exerciseId)).toEqual(expectedIds);
  });
});
