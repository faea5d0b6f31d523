import { zipSync } from 'fflate';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, test } from 'vitest';

import {
  importRecords,
  importSessions,
  readBytes,
  readText,
  STRONG_LOG,
} from '../../../../test/support/history-files';

const START_MS = Date.parse('2026-05-01T07:00:00Z');
const LATITUDE_PER_100_M = 100 / 111_195;
const POINTS = Array.from({ length: 11 }, (_, index) => ({
  lat: 45 + index * LATITUDE_PER_100_M,
  time: new Date(START_MS + index * 30_000),
}));

const createLaterPoints = (gapMs) =>
  POINTS.map(({ lat, time }) => ({ lat, time: new Date(time.getTime() + 300_000 + gapMs) }));

function formatGpx(points = POINTS, type = 'running') {
  const trackPoints = points.map(
    ({ lat, time }) =>
      `<trkpt lat="${lat}" lon="15"><time>${time.toISOString()}</time><extensions><x:hr>150</x:hr></extensions></trkpt>`,
  );
  return `<gpx><trk><type>${type}</type><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`;
}

function formatTcx(points = POINTS) {
  const trackPoints = points.map(
    ({ lat, time }) =>
      `<Trackpoint><Time>${time.toISOString()}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>15</LongitudeDegrees></Position><DistanceMeters>7</DistanceMeters></Trackpoint>`,
  );
  const lap = `<Lap StartTime="${new Date(START_MS).toISOString()}"><TotalTimeSeconds>290</TotalTimeSeconds><DistanceMeters>1012.5</DistanceMeters><Track>${trackPoints.join('')}</Track></Lap>`;
  return `\n <?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity Sport="Biking">${lap}</Activity></Activities></TrainingCenterDatabase>`;
}

const createByteField = (number, value) => ({ number, size: 1, baseType: FitBaseType.Enum, value });
const createIntegerField = (number, value, baseType = FitBaseType.Uint32) => ({
  number,
  size: 4,
  baseType,
  value,
});
const createDegreeField = (number, degrees) =>
  createIntegerField(number, Math.round((degrees * 2 ** 31) / 180), FitBaseType.Sint32);
const FIT = {
  fileIdMessage: 0,
  sessionMessage: 18,
  recordMessage: 20,
  activityFile: 4,
  courseFile: 6,
  running: 1,
  cycling: 2,
  swimming: 5,
  motorcycling: 22,
};

/** Each session is `[sport, index of its first point]`, lasts 150 s and covers 510 m. */
function encodeFit(sessions, fileType = FIT.activityFile) {
  const encoder = new FitEncoder().writeMessage(FIT.fileIdMessage, [createByteField(0, fileType)]);
  for (const { lat, time } of POINTS)
    encoder.writeMessage(FIT.recordMessage, [
      createIntegerField(253, FitEncoder.toFitTimestamp(time)),
      createDegreeField(0, lat),
      createDegreeField(1, 15),
    ]);
  for (const [sport, pointIndex] of sessions)
    encoder.writeMessage(FIT.sessionMessage, [
      createIntegerField(2, FitEncoder.toFitTimestamp(POINTS[pointIndex].time)),
      createByteField(5, sport),
      createIntegerField(7, 150_000),
      createIntegerField(9, 51_000),
    ]);
  return encoder.close();
}

describe('a GPX track', () => {
  test('becomes a run with its distance, time and heart rate', () => {
    expect(importSessions(readText(formatGpx(), 'run.gpx'))).toMatchObject([
      {
        kind: 'outdoor',
        sport: 'running',
        source: 'imported',
        distanceM: 1000,
        activeSec: 300,
        hrMax: 150,
      },
    ]);
  });

  test('gives the same route if its points are out of order', () => {
    const readRoute = (points) =>
      importRecords(readText(formatGpx(points), 'run.gpx'))[0].recording.routePoints;

    expect(readRoute([...POINTS.slice(6), ...POINTS.slice(0, 6).reverse()])).toEqual(
      readRoute(POINTS),
    );
  });

  test('takes the chosen sport if it states none', () => {
    expect(
      importSessions(readText(formatGpx(POINTS, ''), 'a.gpx'), { sport: 'cycling' })[0].sport,
    ).toBe('cycling');
  });

  test('is recognised without its extension', () => {
    expect(importSessions(readText(formatGpx(), 'download'))).toHaveLength(1);
  });
});

describe('a GPX track with a gap', () => {
  function readSegments(gapMs, separator = '</trkseg><trkseg>') {
    const text = formatGpx() + formatGpx(createLaterPoints(gapMs));
    return readText(text.replace(/<\/trkseg>.*?<trkseg>/, separator), 'a.gpx').history.activities;
  }
  const expectedRun = { distanceM: 1000, elapsedSec: 300 };

  test('is one activity if its segments are three hours apart', () => {
    expect(readSegments(3 * 3_600_000)).toMatchObject([{ activeSec: 600 }]);
  });

  test('is two activities if its segments are a day apart', () => {
    expect(readSegments(86_400_000)).toMatchObject([expectedRun, expectedRun]);
  });

  test('is two activities if the points of one segment are a day apart', () => {
    expect(readSegments(86_400_000, '')).toMatchObject([expectedRun, expectedRun]);
  });
});

describe('a GPX file with two tracks', () => {
  function readTracks(gapMs, secondType) {
    const text = formatGpx() + formatGpx(createLaterPoints(gapMs), secondType);
    return readText(text.replace('</gpx><gpx>', ''), 'a.gpx').history.activities;
  }

  test('is one activity if a pause separates them', () => {
    expect(readTracks(60_000, 'running')).toMatchObject([{ activeSec: 600 }]);
  });

  test('is two activities if they are a day apart', () => {
    expect(readTracks(86_400_000, 'running')).toHaveLength(2);
  });

  test('is two activities if their sports differ', () => {
    expect(readTracks(60_000, 'cycling')).toMatchObject([
      { sport: 'running' },
      { sport: 'cycling' },
    ]);
  });
});

test.each([
  [
    'a track that never moves',
    formatGpx(POINTS.map(({ time }) => ({ lat: 45, time }))),
    /no usable/,
  ],
  ['a point without a time', formatGpx().replace(/<time>.*?<\/time>/, ''), /without a time/],
  ["laps that contradict the route's length", formatTcx().replace('1012.5', '3000'), /differs/],
  ['lap times in milliseconds', formatTcx().replace('>290<', '>290000<'), /milliseconds/],
])('warns about %s', (_, text, expectedMessage) => {
  expect(readText(text, 'download').history.adjustedEntries).toMatchObject([
    { reason: expect.stringMatching(expectedMessage) },
  ]);
});

test('rejects a track whose clock was never set', () => {
  expect(readText(formatGpx().replaceAll('2026-', '1970-'), 'a.gpx').error).toMatch(/start time/);
});

describe('a TCX activity', () => {
  test("takes its points' distance if its laps state none", () => {
    expect(importSessions(readText(formatTcx().replace('1012.5', '0'), 'a.tcx'))).toMatchObject([
      { distanceM: 7 },
    ]);
  });

  test('is rejected if it has neither a sport nor a distance', () => {
    const text = formatTcx([]).replace('1012.5', '0').replace('Biking', 'Other');

    expect(readText(text, 'gym.tcx').error).toMatch(/no sport and no distance/);
  });

  test("keeps the device's distance and time", () => {
    expect(importSessions(readText(formatTcx(), 'ride.tcx'))).toMatchObject([
      { sport: 'cycling', distanceM: 1012.5, activeSec: 290 },
    ]);
  });

  test.each([
    ['with points', POINTS],
    ['without points', []],
  ])('converts lap times in milliseconds %s', (_, points) => {
    const text = formatTcx(points).replace('>290<', '>290000<');

    expect(importSessions(readText(text, 'a.tcx'))).toMatchObject([{ activeSec: 290 }]);
  });

  test('keeps the time of a 24-hour ride', () => {
    const text = formatTcx([]).replace('>290<', '>86400<').replace('1012.5', '500000');

    expect(importSessions(readText(text, 'a.tcx'))).toMatchObject([{ activeSec: 86_400 }]);
  });

  const formatLap = (durationSec, averageBpm, maxBpm) =>
    `<Lap><TotalTimeSeconds>${durationSec}</TotalTimeSeconds><AverageHeartRateBpm><Value>${averageBpm}</Value></AverageHeartRateBpm><MaximumHeartRateBpm><Value>${maxBpm}</Value></MaximumHeartRateBpm></Lap>`;
  const lapText = formatTcx().replace(
    '</Lap>',
    `</Lap>${formatLap(300, 140, 175)}${formatLap(100, 160, 170)}`,
  );

  test("takes its laps' heart rate, weighted by time, if its points have none", () => {
    expect(importSessions(readText(lapText, 'a.tcx'))).toMatchObject([{ hrAvg: 145, hrMax: 175 }]);
  });

  test("prefers its points' heart rate to its laps'", () => {
    const text = lapText.replaceAll(
      '</Time>',
      '</Time><HeartRateBpm><Value>120</Value></HeartRateBpm>',
    );

    expect(importSessions(readText(text, 'a.tcx'))).toMatchObject([{ hrAvg: 120, hrMax: 120 }]);
  });

  test('needs no positions', () => {
    expect(importRecords(readText(formatTcx([]), 'ride.tcx'))).toMatchObject([
      { session: { distanceM: 1012.5 }, recording: null },
    ]);
  });
});

describe('a FIT file', () => {
  test('gives a session for each of its own, with the elapsed time where timer time is missing', () => {
    expect(
      importSessions(
        readBytes(
          'a.fit',
          encodeFit([
            [FIT.running, 0],
            [FIT.cycling, 5],
          ]),
        ),
      ),
    ).toMatchObject([
      { sport: 'running', distanceM: 510 },
      { sport: 'cycling', distanceM: 510, activeSec: 150 },
    ]);
  });

  test('lists a sport that the app does not log as skipped', () => {
    const { history } = readBytes(
      'a.fit',
      encodeFit([
        [FIT.swimming, 0],
        [FIT.running, 5],
      ]),
    );

    expect(history.skippedEntries[0].reason).toBe(
      'The activity is “swimming”. The app logs runs and rides.',
    );
  });

  test('of a motorcycle is not a ride', () => {
    const bytes = encodeFit([
      [FIT.motorcycling, 0],
      [FIT.running, 5],
    ]);

    expect(readBytes('a.fit', bytes).history.activities).toMatchObject([{ sport: 'running' }]);
  });

  test('with a wrong checksum gets a warning', () => {
    const bytes = encodeFit([[FIT.running, 0]]);
    bytes[bytes.length - 5] ^= 1;

    expect(readBytes('a.fit', bytes).history.adjustedEntries).toContainEqual(
      expect.objectContaining({ reason: expect.stringMatching(/damaged/) }),
    );
  });

  test('that is intact gets no warning', () => {
    expect(readBytes('a.fit', encodeFit([])).history.adjustedEntries).toEqual([]);
  });

  test('without a summary is measured from its points', () => {
    expect(importSessions(readBytes('a.fit', encodeFit([])))).toMatchObject([
      { distanceM: 1000, activeSec: 300 },
    ]);
  });
});

test.each([
  ['a course', 'a.fit', encodeFit([], FIT.courseFile), /no recorded activity/],
  ['a damaged FIT file', 'a.fit', new Uint8Array(40), /incomplete or damaged/],
  [
    'a truncated TCX file',
    'a.tcx',
    new TextEncoder().encode(formatTcx().slice(0, 900)),
    /incomplete/,
  ],
])('names the cause for %s', (_, name, bytes, expectedMessage) => {
  expect(readBytes(name, bytes).error).toMatch(expectedMessage);
});

test('a zip gives the sessions of all its files, and lists the others', () => {
  const encode = (text) => new TextEncoder().encode(text);
  const zip = zipSync({
    'log.csv': encode(STRONG_LOG),
    'runs/a.gpx': encode(formatGpx()),
    'a.txt': encode('Hi'),
  });

  expect(readBytes('all.zip', zip).history).toMatchObject({
    sessions: { length: 3 },
    activities: { length: 1 },
    skippedEntries: [{ file: 'a.txt' }, { file: 'log.csv' }],
  });
});
