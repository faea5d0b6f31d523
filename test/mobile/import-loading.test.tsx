import { screen } from '@testing-library/react-native';

import { pressControl } from './actions';
import { createSignedInPhone } from './create-phone';

const mockOnYamlLoad = jest.fn();
jest.mock('yaml', () => {
  mockOnYamlLoad();
  return jest.requireActual('yaml');
});

test('the workout reader loads with the Import screen, and not when the app starts', async () => {
  const phone = await createSignedInPhone();
  await phone.launchApp('/workouts');
  await screen.findByRole('button', { name: 'Import workouts' });
  expect(mockOnYamlLoad).not.toHaveBeenCalled();

  await pressControl('Import workouts');
  await screen.findByRole('button', { name: 'Choose a file' });
  expect(mockOnYamlLoad).toHaveBeenCalled();
});
