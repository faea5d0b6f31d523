import { ExpoRoot } from 'expo-router';

import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

const routeContext = require.context('./app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
