import { expect, test } from 'vitest';

import { buildAnalysisRequest, buildWeeklyTotals } from '../../../../test/analysis-factories';
import { writeAnalysis } from './write-analysis';

const writeAnalysisText = (request) => writeAnalysis(request).text;
const analyseWeeks = (...weeks) => writeAnalysis(buildAnalysisRequest(weeks));

function buildBenchWeek(weightKg, repCount) {
  const bestSet = { weightKg, repCount };
  const week = buildWeeklyTotals(100);
  return {
    ...week,
    exercises: [...week.exercises, { exerciseId: 'bench-press', sessionCount: 1, bestSet }],
  };
}

function analyseRepCounts(...repCounts) {
  return writeAnalysisText(
    buildAnalysisRequest(repCounts.map((repCount) => buildWeeklyTotals(repCount))),
  );
}

test('opens with the totals of the current week', () => {
  expect(analyseRepCounts(1200, 1000)).toMatch(
    /^This week so far: 2 sessions, 1,200 reps and 240 active minutes\./,
  );
});

test('reports rising volume with its numbers', () => {
  expect(analyseRepCounts(360, 300)).toContain('Already up on last week: reps from 300 to 360');
});

test('advises recovery after a large jump', () => {
  expect(analyseRepCounts(600, 300)).toMatch(
    /Next: keep your next session easy, to recover from the jump in active time/,
  );
});

test('advises no recovery when a few minutes double', () => {
  expect(analyseRepCounts(40, 20)).not.toContain('recover');
});

test('reports falling volume between complete weeks', () => {
  expect(analyseRepCounts(100, 300, 400)).toContain(
    'Down last week on the week before: reps from 400 to 300 (−25%)',
  );
});

test('does not report an unfinished week as a decline', () => {
  expect(analyseRepCounts(50, 400)).toContain('On the way to last week: reps at 50 of 400');
});

test('reports a rise in active time beside a fall in reps', () => {
  const weeks = [
    buildWeeklyTotals(0),
    buildWeeklyTotals(100, { activeMinutes: 100 }),
    buildWeeklyTotals(400),
  ];

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).toContain(
    'Up last week on the week before: active time from 80 to 100 min (+25%).',
  );
});

test('reports a plateau', () => {
  expect(analyseRepCounts(100, 300, 310, 295)).toContain(
    'Steady for the three weeks before this one: sessions at 2, reps within 295–310',
  );
});

test('reports a lower heart rate at equal work', () => {
  const weeks = [buildWeeklyTotals(300, { hrAvg: 131 }), buildWeeklyTotals(300, { hrAvg: 138 })];

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).toContain(
    'heart rate fell from 138 to 131 bpm',
  );
});

test('ignores a lower heart rate at less work', () => {
  const weeks = [buildWeeklyTotals(100, { hrAvg: 120 }), buildWeeklyTotals(300, { hrAvg: 138 })];

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).not.toContain('heart rate');
});

test('names neglected muscle groups', () => {
  const week = buildWeeklyTotals(300, { exercises: [{ exerciseId: 'squat', sessionCount: 2 }] });

  expect(writeAnalysisText(buildAnalysisRequest([week, week]))).toMatch(
    /worked your chest.*\nNext: add some push-ups/,
  );
});

test('reports a return after a break', () => {
  expect(analyseRepCounts(200, 0, 0, 0, 300)).toContain(
    'You are back after 3 weeks without a session.',
  );
});

test('does not call a return after a long break a first week', () => {
  const request = buildAnalysisRequest([buildWeeklyTotals(200)], { hasOlderSessions: true });

  expect(writeAnalysisText(request)).toContain(
    'You are back after at least 11 weeks without a session.',
  );
});

test('recognises a first week', () => {
  expect(analyseRepCounts(200)).toContain('This is your first week');
});

test('suggests the next level after four consistent weeks', () => {
  const weeks = Array.from({ length: 5 }, () => buildWeeklyTotals(300, { sessionCount: 3 }));

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).toContain(
    'Next: move up to the intermediate level',
  );
});

test('does not call equal reps in fewer sessions a match', () => {
  const { text } = analyseWeeks(
    buildWeeklyTotals(120, { sessionCount: 1 }),
    buildWeeklyTotals(120, { sessionCount: 3 }),
  );

  expect(text).toContain(
    'Level with last week: reps at 120 and active time at 24 min.\nOn the way to last week: sessions at 1 of 3.',
  );
});

test('reports more reps at an equal tonnage', () => {
  const fields = { tonnageKg: 200, activeMinutes: 20 };

  expect(
    analyseWeeks(buildWeeklyTotals(220, fields), buildWeeklyTotals(40, fields)).text,
  ).toContain('Already up on last week: reps from 40 to 220.');
});

test('reports more work in less time as a rise and a fall', () => {
  const { text } = analyseWeeks(
    buildWeeklyTotals(0),
    buildWeeklyTotals(120, { tonnageKg: 7200, activeMinutes: 40 }),
    buildWeeklyTotals(40, { tonnageKg: 2000, activeMinutes: 50 }),
  );

  expect(text).toMatch(
    /reps from 40 to 120 \(\+200%\) and tonnage from 2,000 to 7,200 kg \(\+260%\)[^]*active time from 50 to 40 min \(−20%\)/,
  );
});

test("states weights in the user's unit", () => {
  const request = buildAnalysisRequest([buildWeeklyTotals(10, { tonnageKg: 100 })], {
    weightUnit: 'lb',
  });

  expect(writeAnalysisText(request)).toContain('220 lb lifted');
});

test('names a lift that rose', () => {
  expect(analyseWeeks(buildBenchWeek(82.5, 8), buildBenchWeek(80, 8)).text).toContain(
    'Bench press: your best set rose from 80 kg × 8 to 82.5 kg × 8.',
  );
});

test('does not call a return to an earlier best a rise', () => {
  const { text } = analyseWeeks(
    buildBenchWeek(80, 8),
    buildBenchWeek(70, 8),
    buildBenchWeek(80, 8),
  );

  expect(text).not.toContain('rose');
});

test('offers to train a lift that stalled', () => {
  const { nextStep } = analyseWeeks(
    buildBenchWeek(80, 8),
    buildBenchWeek(80, 7),
    buildBenchWeek(80, 8),
  );

  expect(nextStep).toEqual({ action: 'trainExercise', exerciseId: 'bench-press' });
});

test('reports a faster pace', () => {
  const { text } = analyseWeeks(
    buildWeeklyTotals(10, { bestPaceSecPerKm: 325 }),
    buildWeeklyTotals(10, { bestPaceSecPerKm: 340 }),
  );

  expect(text).toContain('pace improved from 5:40 to 5:25 per km');
});

test("names no neglected muscle beside one of the user's own exercises", () => {
  const exercises = ['squat', 'custom'].map((exerciseId) => ({ exerciseId, sessionCount: 1 }));

  expect(analyseWeeks(buildWeeklyTotals(100, { exercises })).text).not.toContain('worked your');
});
