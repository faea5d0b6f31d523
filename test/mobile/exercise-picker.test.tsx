import { Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';

import { getExerciseName } from '@fitness/domain/exercises';

import { MultiExercisePicker } from '@/components/exercises';
import { AccountContext } from '@/data/account/account-context';
import { ServicesContext } from '@/services/services-context';
import { SheetHost } from '@/ui/sheet';
import { ToastProvider } from '@/ui/toast';
import { buildSavedExercise } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';

async function openPicker(savedExercises = []) {
  const { fakes, store } = await createSignedInPhone();
  for (const exercise of savedExercises) store.exercises.saveExercise(exercise);
  const onSelect = jest.fn();
  const Layout = () => (
    <ServicesContext value={fakes}>
      <AccountContext value={{ store }}>
        <ToastProvider>
          <SheetHost>
            <Stack screenOptions={{ headerShown: false }} />
          </SheetHost>
        </ToastProvider>
      </AccountContext>
      <fakes.dialogs.DialogHost />
    </ServicesContext>
  );
  renderRouter({
    _layout: Layout,
    index: () => <MultiExercisePicker onSelect={onSelect} onClose={jest.fn()} />,
  });
  await advanceTime();

  async function confirmSelection() {
    await pressControl(/^Add \d+ exercise/);
    return onSelect.mock.calls[0][0].map(getExerciseName);
  }
  return { store, confirmSelection };
}

async function openSledDragForm() {
  await pressControl('About Sled drag');
  await pressControl('Edit exercise');
}

describe('the selection', () => {
  it('keeps its order across searches', async () => {
    const { confirmSelection } = await openPicker();
    await fillField('Search exercises', 'rdl');
    await pressControl('Romanian deadlift', 'checkbox');
    await fillField('Search exercises', '');
    await pressControl('Squat', 'checkbox');

    expect(await confirmSelection()).toEqual(['Romanian deadlift', 'Squat']);
  });

  it('drops an exercise on a second tap', async () => {
    const { confirmSelection } = await openPicker();
    for (const name of ['Squat', 'Push-up', 'Squat']) await pressControl(name, 'checkbox');

    expect(await confirmSelection()).toEqual(['Push-up']);
  });

  it('includes a new exercise', async () => {
    const { confirmSelection } = await openPicker();
    await fillField('Search exercises', 'Sled drag');
    await pressControl('Add “Sled drag” as your own');
    await pressControl('Save exercise');

    expect(await confirmSelection()).toEqual(['Sled drag']);
  });

  it('follows a renamed exercise', async () => {
    const { confirmSelection } = await openPicker([buildSavedExercise()]);
    await pressControl('Sled drag', 'checkbox');
    await openSledDragForm();
    await fillField('Exercise name', 'Sled pull');
    await pressControl('Save exercise');

    expect(await confirmSelection()).toEqual(['Sled pull']);
  });
});

describe('an own exercise', () => {
  it('is saved with its type and muscles, even under a catalogue name', async () => {
    const { store } = await openPicker();
    await pressControl('New exercise');
    await fillField('Exercise name', 'Squat');
    await pressControl('Assisted', 'checkbox');
    await pressControl('Main muscles: Quads', 'checkbox');
    await pressControl('Also works: Calves', 'checkbox');
    await pressControl('Save exercise');

    expect(store.exercises.listExercises()).toMatchObject([
      { name: 'Squat', type: 'assisted', primaryMuscles: ['quads'], secondaryMuscles: ['calves'] },
    ]);
  });

  it.each([
    [' ', 'Enter a name of 1 to 80 characters.'],
    ['sled DRAG', 'You already have an exercise with this name.'],
  ])('cannot be named "%s"', async (name, expectedMessage) => {
    await openPicker([buildSavedExercise()]);
    await pressControl('New exercise');
    await fillField('Exercise name', name);
    await pressControl('Save exercise');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { store } = await openPicker([buildSavedExercise()]);
    await openSledDragForm();
    await pressControl('Delete exercise');
    await respondToConfirmation('Delete');

    expect(store.exercises.listExercises()).toEqual([]);
  });
});
