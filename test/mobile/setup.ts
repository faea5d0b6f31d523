// Installs the mocks of native modules, before a test imports app code.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

// The timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 3000 });
