import { createCitySearch } from '@fitness/domain/map';

import { createFakeMap } from '../../../../../dev/fakes/map';
import { parseCities } from './cities';

let searchCities;
beforeAll(async () => {
  searchCities = createCitySearch(parseCities(await createFakeMap().readCityList()));
});

it.each([
  ['München', 'Munich'],
  ['Muenchen', 'Munich'],
  ['Wien', 'Vienna'],
  ['Praha', 'Prague'],
  ['Roma', 'Rome'],
  ['Lisboa', 'Lisbon'],
  ['Warszawa', 'Warsaw'],
  ['København', 'Copenhagen'],
  ['Cologne', 'Köln'],
  ['Москва', 'Moscow'],
  ['Αθήνα', 'Athens'],
  ['東京', 'Tokyo'],
  ['서울', 'Seoul'],
])('lists the city named %s first: %s', (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});
