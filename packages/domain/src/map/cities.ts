import { normalizeSearchText } from '../common/search-text';
import type { Coordinates } from '../common/schemas';
import { computeDistanceM } from '../common/geometry';

const NEAREST_CITY_RADIUS_M = 30_000;

export interface City extends Coordinates {
  name: string;
  /** The country, after the state where one is needed to distinguish cities. */
  region: string;
  /** Its local and foreign names, each as `toCitySearchKey` returns it. */
  alternateKeys?: readonly string[];
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['‘’`ʻ]/g, '')
    .split(/[\s,.()/-]+/)
    .filter(Boolean);
}

/** Returns the words of `name` without case, accents or punctuation. */
export function toCitySearchKey(name: string): string {
  return splitWords(name).join(' ');
}

/**
 * Creates a search in which each word of the query must begin a word of the city's names or
 * region. A city comes first if its name begins with the query or an alternate name equals it;
 * ties keep the order of `cities`.
 */
export function createCitySearch(cities: readonly City[]): (query: string) => City[] {
  const entries = cities.map((city) => {
    const name = toCitySearchKey(city.name);
    const keys = [name, toCitySearchKey(city.region), ...(city.alternateKeys ?? [])];
    return { city, name, text: ` ${keys.join(' ')}` };
  });
  return (query) => {
    const queryWords = splitWords(query);
    const queryKey = queryWords.join(' ');
    const isCloseMatch = ({ city, name }: (typeof entries)[number]) =>
      name.startsWith(queryKey) || city.alternateKeys?.includes(queryKey);
    const matches = entries.filter(({ text }) =>
      queryWords.every((word) => text.includes(` ${word}`)),
    );
    return [
      ...matches.filter(isCloseMatch),
      ...matches.filter((entry) => !isCloseMatch(entry)),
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
