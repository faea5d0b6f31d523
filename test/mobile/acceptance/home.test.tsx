import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../backend/core';
import { fillField, pressControl } from '../actions';
import { createPhone } from '../create-phone';

test('acceptance check 1: a new account sees the first-workout prompt on Home', async () => {
  await createPhone().launchApp();

  await fillField('Email', 'athlete@example.com');
  await pressControl('Email me a code');
  await fillField('Sign-in code', SIGN_IN_CODE);
  await fillField('Display name', 'Athlete A');
  await pressControl('Start training');

  expect(await screen.findByText('Create or import your first workout')).toBeOnTheScreen();
});
