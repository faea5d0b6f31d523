import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressControl } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';

test('a double tap opens a screen once', async () => {
  await (await createSignedInPhone()).launchApp('/profile');
  const row = await screen.findByRole('button', { name: /Credits/ });
  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();
  await pressControl('Back');

  expect(screen).toHavePathname('/profile');
});

test('pressing the selected tab scrolls it to the top', async () => {
  await (await createSignedInPhone()).launchApp('/');
  await pressControl('Home', 'tab');
  await advanceTime(100);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});
