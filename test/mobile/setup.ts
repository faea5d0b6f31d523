// Installs the mocks of native modules, before a test imports app code.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

import { shiftDate } from '../support/shift-date';
import { TEST_START_TIME_MS } from '../support/test-time';

// Covers the code that runs before a test installs fake timers.
shiftDate(TEST_START_TIME_MS - Date.now());

// The test renderer has no native views, and the sheet library warns about a list without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// React captures a stack for every element that it creates, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 3000 });
