import { lazy, Suspense } from 'react';

import type { MapService, MapViewProps } from '@/services/map';

const LazyMapView = lazy(async () => ({ default: (await import('./map-view')).NativeMapView }));

function MapView(props: MapViewProps) {
  return (
    <Suspense>
      <LazyMapView {...props} />
    </Suspense>
  );
}

export function createNativeMap(): MapService {
  return { MapView };
}
