import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Coordinates } from '@fitness/domain/common';
import { type City, findNearestCity } from '@fitness/domain/map';

import { useServices } from '@/services/services-context';

export function parseCities(text: string): City[] {
  return text
    .trimEnd()
    .split('\n')
    .map((row) => {
      const [name = '', region = '', lat, lng, ...alternateKeys] = row.split('|');
      return { name, region, lat: Number(lat), lng: Number(lng), alternateKeys };
    });
}

/** The capitals and large cities from GeoNames, by descending population. Read on first use. */
export function useCities() {
  const { map } = useServices();
  return useQuery({
    queryKey: ['cities'],
    queryFn: async () => parseCities(await map.readCityList()),
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Returns the city around the coordinates, null far from every city, and undefined while loading. */
export function useNearestCity({ lat, lng }: Coordinates): City | null | undefined {
  const { data: cities = [], isPending } = useCities();
  const city = useMemo(() => findNearestCity(cities, { lat, lng }), [cities, lat, lng]);
  return isPending ? undefined : city;
}
