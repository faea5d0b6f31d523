import { expect, test } from 'vitest';

import { EXERCISES } from '../exercises';
import { containsAbusiveLanguage } from './abusive-language';

test.each([
  'Snatch',
  'Clean and jerk',
  'Split jerk off blocks',
  'Butt kicks',
  'Ass to grass',
  '455 deadlift',
  'Fartlek',
  'Finish it',
  'Scunthorpe 10K',
  'Penistone hill race',
  'Fukuoka Marathon',
  'Wankdorf',
  'Rio Negro',
  'Niger',
  'FK Partizan',
  'Dick Van Dyke',
  'Shital',
  'Analía',
  'Anushka',
  'Ngọc Bich',
])('accepts "%s"', (text) => {
  expect(containsAbusiveLanguage(text)).toBe(false);
});

test.each([
  'Fuck you',
  'fucking legs',
  'F*ck',
  'ｆｕｃｋ',
  'fuuuuck',
  'sh1t',
  'shitty',
  'Motherfucker',
  'n1gger',
  'faggots',
  'cunt_99',
  'Free porn',
])('rejects "%s"', (text) => {
  expect(containsAbusiveLanguage(text)).toBe(true);
});

test('accepts the name of every exercise', () => {
  expect(EXERCISES.map(({ name }) => name).filter(containsAbusiveLanguage)).toEqual([]);
});
