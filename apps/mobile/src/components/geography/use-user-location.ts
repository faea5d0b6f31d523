import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  computeDistanceM,
  convertFromMetres,
  type Coordinates,
  type DistanceUnit,
} from '@fitness/domain/common';
import type { City } from '@fitness/domain/map';

import { useProfile, useSetting } from '@/data/hooks';
import type { Setting } from '@/data/store/settings';
import type { LocationPermission } from '@/services/location';
import { useServices } from '@/services/services-context';
import { formatQuantity, getNominalDistanceQuantity } from '@/ui/format';

const CHOSEN_CITY_SETTING: Setting<City | null> = { key: 'map.chosenCity', defaultValue: null };
const QUERY_KEY = ['userLocation'];
const WHOLE_UNIT_DISTANCE_M = 10_000;

interface LocationReading {
  permission: LocationPermission;
  isEnabled: boolean;
  position: Coordinates | null;
}

/** The phone's position and the city that stands in for it. Only `requestLocation` prompts. */
export function useUserLocation() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const [chosenCity, setChosenCity] = useSetting(CHOSEN_CITY_SETTING);

  async function readLocation(permission: LocationPermission): Promise<LocationReading> {
    const [isEnabled, position] = await Promise.all([
      location.isEnabled(),
      location.getCurrentPosition(),
    ]);
    return { permission, isEnabled, position };
  }

  const { data: reading } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => readLocation(await location.getPermission()),
    // The permission can have changed in the system settings.
    refetchOnWindowFocus: 'always',
  });

  async function requestLocation(): Promise<LocationReading> {
    const newReading = await readLocation(await location.requestPermission());
    queryClient.setQueryData(QUERY_KEY, newReading);
    return newReading;
  }

  const position = reading?.position ?? null;
  const origin: Coordinates | null = position ?? chosenCity;
  return {
    /** Undefined until the first reading. */
    permission: reading?.permission,
    /** The phone's location switch. Undefined until the first reading. */
    isEnabled: reading?.isEnabled,
    position,
    /** The position, or else the chosen city. */
    origin,
    chosenCity,
    setChosenCity,
    requestLocation,
  };
}

/** "<0.1 km", "0.4 km", "2.1 mi", "258 km". */
export function formatProximity(distanceM: number, unit: DistanceUnit): string {
  if (convertFromMetres(distanceM, unit) < 0.1) return `<0.1 ${unit}`;
  return formatQuantity(
    getNominalDistanceQuantity(distanceM, unit, distanceM < WHOLE_UNIT_DISTANCE_M ? 1 : 0),
  );
}

/** "2.1 km away", "2.1 km from Split", or null when the user's location is unknown. */
export function useProximityText(coordinates: Coordinates): string | null {
  const { distanceUnit } = useProfile();
  const { origin, position, chosenCity } = useUserLocation();
  if (!origin) return null;
  const distance = formatProximity(computeDistanceM(origin, coordinates), distanceUnit);
  return position ? `${distance} away` : `${distance} from ${chosenCity?.name}`;
}
