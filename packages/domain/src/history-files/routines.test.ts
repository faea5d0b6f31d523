import { expect, test } from 'vitest';

import { importSessions, readText, STRONG_HEADER } from '../../../../test/support/history-files';
import { listRoutines } from './routines';

/** Each entry is a date and a workout's name. */
function listRoutineNames(entries, existingNames = []) {
  const rows = entries.map((entry) => `${entry},1h,Dip,1,0,10,0,0,,,`);
  const sessions = importSessions(readText([STRONG_HEADER, ...rows].join('\n')));
  return listRoutines(sessions, existingNames).map(({ definition }) => definition.name);
}

test('the most repeated routine comes first', () => {
  const entries = ['2025-03-13,Push', '2025-03-15,Push', '2025-03-17,Pull'];

  expect(listRoutineNames(entries)).toEqual(['Push', 'Pull']);
});

test('a current routine outranks one that was repeated more in an earlier year', () => {
  const entries = ['2023-03-13,Old', '2023-03-15,Old', '2025-03-17,Current'];

  expect(listRoutineNames(entries)).toEqual(['Current', 'Old']);
});

test('a routine with the name of an existing workout is left out', () => {
  expect(listRoutineNames(['2025-03-13,Push'], ['push'])).toEqual([]);
});
