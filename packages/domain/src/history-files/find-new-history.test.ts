import { expect, test } from 'vitest';

import { importSessions, readText, STRONG_LOG } from '../../../../test/support/history-files';
import { findNewHistory } from './find-new-history';
import { mergeHistories } from './read-history';

const RUN_START_MS = Date.parse('2026-05-01T07:00:00Z');
const RUN = {
  ...mergeHistories([]),
  activities: [{ startedAtMs: RUN_START_MS, elapsedSec: 1800 }],
};

const listNewTitles = (text, storedSessions) =>
  findNewHistory(readText(text).history, 'dayFirst', storedSessions).sessions.map(
    ({ title }) => title,
  );

function buildStoredRun(startOffsetMinutes) {
  const formatTime = (minutes) => new Date(RUN_START_MS + minutes * 60_000).toISOString();
  return {
    kind: 'outdoor',
    startedAt: formatTime(startOffsetMinutes),
    endedAt: formatTime(startOffsetMinutes + 30),
    importKey: null,
  };
}

test('a file that was imported in another unit adds nothing', () => {
  expect(
    listNewTitles(STRONG_LOG, importSessions(readText(STRONG_LOG), { weightUnit: 'lb' })),
  ).toEqual([]);
});

test('a later export adds only its new sessions', () => {
  const laterLog = `${STRONG_LOG}\n2025-03-12 18:00:00,Pull,1h,Pull Up,1,0,8,0,0,,,`;

  expect(listNewTitles(laterLog, importSessions(readText(STRONG_LOG)))).toEqual(['Pull']);
});

test('an imported session is recognised after its date was edited', () => {
  const movedSessions = importSessions(readText(STRONG_LOG)).map((session) => ({
    ...session,
    startedAt: '2024-01-01T00:00:00.000Z',
  }));

  expect(listNewTitles(STRONG_LOG, movedSessions)).toEqual([]);
});

test("the app's own session of the same minute is not imported again", () => {
  const startedAt = new Date(2025, 2, 5, 18, 0, 42).toISOString();

  expect(
    listNewTitles(STRONG_LOG, [
      { kind: 'workout', startedAt, endedAt: startedAt, importKey: null },
    ]),
  ).toEqual(['Push', 'Push']);
});

test("a watch's run that the app also recorded is not imported", () => {
  expect(findNewHistory(RUN, 'dayFirst', [buildStoredRun(2)]).activities).toEqual([]);
});

test('a run right after another is imported', () => {
  expect(findNewHistory(RUN, 'dayFirst', [buildStoredRun(-29)]).activities).toHaveLength(1);
});

test('a run that a zip holds in two formats is imported once', () => {
  expect(findNewHistory(mergeHistories([RUN, RUN]), 'dayFirst', []).activities).toHaveLength(1);
});
