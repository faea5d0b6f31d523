import { configure } from '@testing-library/react-native';

// The timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 3000 });
