import { normalizeSearchText } from '../common/search-text';
import type { Coordinates } from '../common/schemas';
import { computeDistanceM } from '../common/geometry';

const NEAREST_CITY_RADIUS_M = 30_000;

export interface City extends Coordinates {
  name: string;
  /** The country, after the state where one is needed to tell cities apart. */
  region: string;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['‘’`ʻ]/g, '')
    .split(/[\s,.()/-]+/)
    .filter(Boolean);
}

/**
 * Creates a search in which each word of the query must begin a word of the city's name or
 * region. Cities whose name begins with the query come first; ties keep the order of `cities`.
 */
export function createCitySearch(cities: readonly City[]): (query: string) => City[] {
  const entries = cities.map((city) => {
    const name = splitWords(city.name).join(' ');
    return { city, name, text: ` ${name} ${splitWords(city.region).join(' ')}` };
  });
  return (query) => {
    const queryWords = splitWords(query);
    const namePrefix = queryWords.join(' ');
    const matches = entries.filter(({ text }) =>
      queryWords.every((word) => text.includes(` ${word}`)),
    );
    return [
      ...matches.filter(({ name }) => name.startsWith(namePrefix)),
      ...matches.filter(({ name }) => !name.startsWith(namePrefix)),
    ].map(({ city }) => city);
  };
}

/** Returns the nearest city within 30 km of `coordinates`, or null. */
export function findNearestCity(cities: readonly City[], coordinates: Coordinates): City | null {
  let nearestCity: City | null = null;
  let minDistanceM = NEAREST_CITY_RADIUS_M;
  for (const city of cities) {
    const distanceM = computeDistanceM(city, coordinates);
    if (distanceM < minDistanceM) [nearestCity, minDistanceM] = [city, distanceM];
  }
  return nearestCity;
}
