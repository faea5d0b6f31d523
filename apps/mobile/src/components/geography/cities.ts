import type { Coordinates } from '@fitness/domain/common';
import { type City, createCitySearch, findNearestCity } from '@fitness/domain/map';

import cityRows from './cities.json';

let cities: City[] | undefined;
let citySearch: ((query: string) => City[]) | undefined;

/** The capitals and large cities from GeoNames, by descending population. Parsed on first use. */
function getCities(): City[] {
  cities ??= cityRows.map((row) => {
    const [name = '', region = '', lat, lng, ...alternateKeys] = row.split('|');
    return { name, region, lat: Number(lat), lng: Number(lng), alternateKeys };
  });
  return cities;
}

export function searchCities(query: string): City[] {
  if (query.trim() === '') return getCities();
  citySearch ??= createCitySearch(getCities());
  return citySearch(query);
}

/** Returns the city around `coordinates`, or null far from every listed city. */
export function findCity(coordinates: Coordinates): City | null {
  return findNearestCity(getCities(), coordinates);
}
