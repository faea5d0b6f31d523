import { Asset } from 'expo-asset';
import { lazy, Suspense } from 'react';

import type { MapService, MapViewProps } from '@/services/map';
import cityListAsset from '../../apps/mobile/assets/cities.txt';

const LazyMapView = lazy(async () => ({ default: (await import('./map-view')).PreviewMapView }));

function MapView(props: MapViewProps) {
  return (
    <Suspense>
      <LazyMapView {...props} />
    </Suspense>
  );
}

async function readCityList(): Promise<string> {
  const response = await fetch(Asset.fromModule(cityListAsset).uri);
  return response.text();
}

export function createPreviewMap(): MapService {
  return { MapView, readCityList };
}
