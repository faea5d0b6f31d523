// Reads each sentence back, as a user would, and checks it against the request.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildAnalysisRequest, buildWeeklyTotals } from '../../../../test/analysis-factories';
import { findExercise } from '../exercises/catalogue/exercises';
import { analysisSchema } from './analysis';
import { isBetterSet } from './best-set';
import { writeAnalysis } from './write-analysis';

const MEASURES = {
  sessions: (week) => week.sessionCount,
  reps: (week) => week.repCount,
  tonnage: (week) => week.tonnageKg,
  distance: (week) => week.distanceM / 1000,
  'active time': (week) => week.activeMinutes,
};

/** The later week of each comparison, and the sign of its change. */
const COMPARISONS = {
  'Already up on last week': [0, 1],
  'Level with last week': [0, 0],
  'On the way to last week': [0, -1],
  'Up last week on the week before': [1, 1],
  'Level last week with the week before': [1, 0],
  'Down last week on the week before': [1, -1],
};

const parseNumbers = (text) =>
  (text.match(/\d[\d,]*(\.\d+)?/g) ?? []).map((digits) => Number(digits.replaceAll(',', '')));
const splitPhrases = (sentence) => sentence.split(': ')[1].split(/, | and /);
const findMeasureName = (phrase) => Object.keys(MEASURES).find((name) => phrase.startsWith(name));
const findComparison = (sentence) => COMPARISONS[sentence.split(':')[0]];
const listBestSets = (weeks) =>
  weeks.flatMap((week) => week.exercises.flatMap(({ bestSet }) => bestSet ?? []));
const listSetNumbers = ({ weightKg, repCount }) => [weightKg, repCount];

function checkComparison(sentence, weeks) {
  const [weekOffset, sign] = findComparison(sentence);
  for (const phrase of splitPhrases(sentence)) {
    const getValue = MEASURES[findMeasureName(phrase)];
    const [value, previousValue] = [getValue(weeks[weekOffset]), getValue(weeks[weekOffset + 1])];
    const percent = Math.abs(Math.round((value / previousValue - 1) * 100));
    const expectedNumbers = phrase.includes(' from ')
      ? [previousValue, value, ...(phrase.includes('%') ? [percent] : [])]
      : [value, ...(sign === 0 ? [] : [previousValue])];
    expect(Math.sign(value - previousValue)).toBe(sign);
    expect(parseNumbers(phrase)).toEqual(expectedNumbers);
  }
}

const CHECKS = [
  [
    /^This week so far/,
    (sentence, [week]) =>
      expect(parseNumbers(sentence)).toEqual(
        Object.values(MEASURES)
          .map((getValue) => getValue(week))
          .filter(Boolean),
      ),
  ],
  [/^You have no session yet/, (_, weeks) => expect(weeks[0].sessionCount).toBe(0)],
  [/^Last week had no session/, (_, weeks) => expect(weeks[1].sessionCount).toBe(0)],
  [
    /^This is your first week/,
    (_, weeks) => expect(weeks.findLastIndex((week) => week.sessionCount > 0)).toBe(0),
  ],
  [
    /^You are back after/,
    (sentence, weeks) =>
      expect(weeks.slice(1).findIndex((week) => week.sessionCount > 0)).toBe(
        parseNumbers(sentence)[0],
      ),
  ],
  [new RegExp(`^(${Object.keys(COMPARISONS).join('|')}):`), checkComparison],
  [
    /^Steady for the three weeks/,
    (sentence, weeks) => {
      for (const phrase of splitPhrases(sentence)) {
        const values = weeks.slice(1, 4).map(MEASURES[findMeasureName(phrase)]);
        expect(parseNumbers(phrase)).toEqual([
          ...new Set([Math.min(...values), Math.max(...values)]),
        ]);
      }
    },
  ],
  [
    /best set rose/,
    (sentence, weeks) => {
      const [latestSet, previousSet] = listBestSets(weeks);
      expect(isBetterSet(latestSet, previousSet)).toBe(true);
      expect(parseNumbers(sentence)).toEqual([previousSet, latestSet].flatMap(listSetNumbers));
    },
  ],
  [
    /best set has not passed/,
    (sentence, weeks) => {
      const [weightKg, repCount, weekCount] = parseNumbers(sentence);
      const sets = listBestSets(weeks).slice(0, weekCount);
      expect(sets.map((set) => isBetterSet(set, { weightKg, repCount }))).toEqual(
        Array(weekCount).fill(false),
      );
    },
  ],
  [
    /^Your best running pace improved/,
    (sentence, weeks) => {
      const [previousMinutes, previousSeconds, minutes, seconds] = parseNumbers(sentence);
      const [pace, previousPace] = weeks.flatMap((week) => week.bestPaceSecPerKm ?? []);
      expect(pace).toBeLessThan(previousPace);
      expect(minutes * 60 + seconds).toBe(pace);
      expect(previousMinutes * 60 + previousSeconds).toBe(previousPace);
    },
  ],
  [
    /^Your average heart rate fell/,
    (sentence, [week, lastWeek]) => {
      expect(parseNumbers(sentence)).toEqual([lastWeek.hrAvg, week.hrAvg]);
      expect(
        Object.values(MEASURES).filter((getValue) => getValue(week) < getValue(lastWeek)),
      ).toEqual([]);
    },
  ],
  [
    /^No exercise this week or last/,
    (sentence, weeks) => {
      const groups = weeks
        .slice(0, 2)
        .flatMap((week) => week.exercises)
        .flatMap(({ exerciseId }) => findExercise(exerciseId).muscleGroups);
      expect(groups.filter((group) => sentence.includes(group))).toEqual([]);
    },
  ],
  [
    /^You had at least/,
    (sentence, weeks) => {
      const [sessionCount, weekCount] = parseNumbers(sentence);
      expect(
        Math.min(...weeks.slice(1, 1 + weekCount).map(MEASURES.sessions)),
      ).toBeGreaterThanOrEqual(sessionCount);
    },
  ],
  [
    /^Next: fit in/,
    (sentence, [week, lastWeek]) =>
      expect(parseNumbers(sentence)).toEqual([
        lastWeek.sessionCount - week.sessionCount,
        lastWeek.sessionCount,
      ]),
  ],
  [/^Next: /, (sentence) => expect(parseNumbers(sentence)).toEqual([])],
];

// Few distinct values make equal weeks, plateaus and stalls common.
const activeWeek = fc.record({
  sessionCount: fc.constantFrom(1, 3, 3, 3),
  repCount: fc.constantFrom(0, 120, 120, 126, 1200),
  tonnageKg: fc.constantFrom(0, 2000, 2000, 7200),
  distanceM: fc.constantFrom(0, 0, 0, 5400),
  activeMinutes: fc.constantFrom(20, 50, 50, 52, 110),
  hrAvg: fc.constantFrom(null, 130, 140),
  bestPaceSecPerKm: fc.constantFrom(undefined, 305, 340),
  exercises: fc
    .record({ weightKg: fc.constantFrom(80, 82.5), repCount: fc.constantFrom(5, 8) })
    .map((bestSet) => [{ exerciseId: 'bench-press', sessionCount: 1, bestSet }]),
});
const week = fc.oneof(
  { weight: 5, arbitrary: activeWeek },
  { weight: 1, arbitrary: fc.constant(buildWeeklyTotals(0)) },
);
const request = fc
  .array(week, { minLength: 1, maxLength: 6 })
  .map((weeks) => buildAnalysisRequest(weeks));

function assertForAllRequests(check) {
  fc.assert(
    fc.property(request, (input) => {
      check(writeAnalysis(input).text.split('\n'), input.weeks);
    }),
    { seed: 1, numRuns: 2000 },
  );
}

test('every sentence is true of the request', () => {
  assertForAllRequests((sentences, weeks) => {
    for (const sentence of sentences) {
      const [, checkSentence] = CHECKS.find(([pattern]) => pattern.test(sentence));
      checkSentence(sentence, weeks);
    }
  });
});

test('no two sentences make a claim about one measure in the same weeks', () => {
  assertForAllRequests((sentences) => {
    const subjects = sentences.flatMap((sentence) => {
      if (sentence.includes('your best set')) return [sentence.split(':')[0]];
      const weekOffset = sentence.startsWith('Steady') ? 1 : findComparison(sentence)?.[0];
      if (weekOffset === undefined) return [];
      return splitPhrases(sentence).map((phrase) => `${weekOffset} ${findMeasureName(phrase)}`);
    });
    expect(subjects).toEqual([...new Set(subjects)]);
  });
});

test('the text fits a stored analysis', () => {
  assertForAllRequests((sentences) => {
    expect(analysisSchema.shape.text.safeParse(sentences.join('\n')).success).toBe(true);
  });
});
