// Installs the mocks of native modules, before a test imports app code.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

// The test renderer has no native views, and the sheet library warns about a list without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 3000 });
