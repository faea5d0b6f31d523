import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { lazy, Suspense } from 'react';

import type { MapService, MapViewProps } from '@/services/map';
import cityListAsset from '../../assets/cities.txt';

const LazyMapView = lazy(async () => ({ default: (await import('./map-view')).NativeMapView }));

function MapView(props: MapViewProps) {
  return (
    <Suspense>
      <LazyMapView {...props} />
    </Suspense>
  );
}

async function readCityList(): Promise<string> {
  const { localUri } = await Asset.fromModule(cityListAsset).downloadAsync();
  if (localUri === null) throw new Error('the asset cities.txt has no localUri');
  return new File(localUri).text();
}

export function createNativeMap(): MapService {
  return { MapView, readCityList };
}
