import { describe, expect, it } from 'vitest';

import { createCitySearch, findNearestCity } from './cities';

const CITIES = [
  { name: 'São Paulo', region: 'Brazil', lat: -23.55, lng: -46.64 },
  { name: 'New York City', region: 'NY, United States', lat: 40.71, lng: -74.01 },
  { name: 'Łódź', region: 'Poland', lat: 51.75, lng: 19.47 },
  { name: 'Córdoba', region: 'Argentina', lat: -31.41, lng: -64.18 },
  { name: 'Córdoba', region: 'Spain', lat: 37.89, lng: -4.77 },
  { name: 'York', region: 'United Kingdom', lat: 53.96, lng: -1.08 },
];

describe('createCitySearch', () => {
  const searchCities = createCitySearch(CITIES);
  const searchNames = (query: string) => searchCities(query).map((city) => city.name);

  it.each([
    ['sao pau', 'São Paulo'],
    ['LODZ', 'Łódź'],
  ])('ignores case and accents in "%s"', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('ranks a name that begins with the query first', () => {
    expect(searchNames('york')).toEqual(['York', 'New York City']);
  });

  it('narrows by country', () => {
    expect(searchCities('cordoba, spain')).toEqual([CITIES[4]]);
  });

  it('returns every city for an empty query', () => {
    expect(searchCities(' ')).toEqual(CITIES);
  });
});

describe('findNearestCity', () => {
  it('returns the city around a position', () => {
    expect(findNearestCity(CITIES, { lat: 53.9, lng: -1.1 })?.name).toBe('York');
  });

  it('returns null far from every city', () => {
    expect(findNearestCity(CITIES, { lat: 0, lng: 0 })).toBeNull();
  });
});
