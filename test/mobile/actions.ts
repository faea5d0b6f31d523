import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './create-phone';

/** Waits for the control with the accessible `name`, presses it and renders the result. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  if (role === 'switch') fireEvent(control, 'valueChange', !control.props.value);
  else fireEvent.press(control);
  await advanceTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Presses a button of the open confirmation dialog. */
export async function respondToConfirmation(buttonName: string): Promise<void> {
  const dialog = await screen.findByTestId('confirmation');
  fireEvent.press(within(dialog).getByRole('button', { name: buttonName }));
  await advanceTime();
}

const DOUBLE_TAP_GAP_MS = 170;

/**
 * Taps the buttons one after the other at a single position, as fast as a double tap. Each name is
 * the button that the previous tap has put under the finger.
 */
export async function tapRapidly(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 200, pageY: 700 },
    });
    await advanceTime(DOUBLE_TAP_GAP_MS);
  }
}
