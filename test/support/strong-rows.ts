import { importSessions, readText, STRONG_HEADER } from './history-files';

export const readStrong = (...rows) => readText([STRONG_HEADER, ...rows].join('\n'));
export const importStrong = (rows, choices) => importSessions(readStrong(...rows), choices);

export const listWeightsKg = (session) =>
  session.stepResults.map((result) => result.weightEntries[0]?.weightKg ?? null);

export function formatStrongRow({
  date = '2025-03-03 18:12:41',
  duration = '1h 7m',
  exercise = 'Bench Press (Barbell)',
  order = 1,
  weight = 80,
  reps = 8,
  distance = 0,
  seconds = 0,
  note = '',
} = {}) {
  return [date, 'Push', duration, exercise, order, weight, reps, distance, seconds, note, '', '']
    .map((cell) => `"${cell}"`)
    .join(',');
}
