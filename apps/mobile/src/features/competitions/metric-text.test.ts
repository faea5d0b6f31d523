import {
  chooseMetricFormat,
  formatMetricGap,
  formatMetricNumber,
  formatMetricValue,
} from './metric-text';

test.each([
  [4997, 'km', '4.99 km'],
  [5000, 'km', '5 km'],
  [1609, 'mi', '1 mi'],
  [1608, 'mi', '0.99 mi'],
] as const)('rounds %i m down in %s', (distanceM, unit, expectedText) => {
  expect(formatMetricValue({ metric: 'distance', unit }, distanceM)).toBe(expectedText);
});

test.each([
  ['km', [5130, 3300, 3300], ['5.13', '3.30', '3.30']],
  ['km', [3303, 3300], ['3.303', '3.300']],
  ['mi', [3305, 3304], ['2.0539', '2.0533']],
] as const)('shows the digits in %s that distinguish %j', (unit, distancesM, expectedTexts) => {
  const format = chooseMetricFormat('distance', unit, distancesM);

  expect(distancesM.map((distanceM) => formatMetricNumber(format, distanceM))).toEqual(
    expectedTexts,
  );
});

test.each([
  [4, '4 m'],
  [1241, '1.25 km'],
])('does not understate a gap of %i m', (gapM, expectedText) => {
  expect(formatMetricGap({ metric: 'distance', unit: 'km' }, gapM)).toBe(expectedText);
});
