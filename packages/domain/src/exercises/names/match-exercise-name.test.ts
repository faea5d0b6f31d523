import { describe, expect, it } from 'vitest';

import { EXERCISES } from '../catalogue/exercises';
import { matchExerciseName } from './match-exercise-name';

function expectMatch(name: string, expectedId: string) {
  expect(matchExerciseName(name)?.id).toBe(expectedId);
}

describe('matchExerciseName', () => {
  it('resolves every id, name and alias to its own exercise', () => {
    const ambiguousNames = EXERCISES.flatMap(({ id, name, aliases }) =>
      [id, name, ...aliases].filter((text) => matchExerciseName(text)?.id !== id),
    );
    expect(ambiguousNames).toEqual([]);
  });

  it.each([
    ['PushUps', 'push-up'],
    ['pull_ups', 'pull-up'],
    ['Bicycle Crunches', 'bicycle-crunch'],
    ['Farmers Carries', 'farmers-carry'],
    ['Bench Presses', 'bench-press'],
    ['Cable flyes', 'cable-fly'],
    ['JumpingJacks', 'jumping-jack'],
    ['benchpress', 'bench-press'],
  ])('ignores the case, punctuation and plural of "%s"', expectMatch);

  it.each([
    ['RDL', 'romanian-deadlift'],
    ['DB RDLs', 'dumbbell-romanian-deadlift'],
    ['OHP', 'overhead-press'],
    ['SLDL', 'stiff-leg-deadlift'],
    ['BSS', 'split-squat'],
    ['KB swings', 'kettlebell-swing'],
    ['Incline bench', 'incline-bench-press'],
    ['1-arm DB row', 'single-arm-dumbbell-row'],
  ])('expands the abbreviation in "%s"', expectMatch);

  it.each([
    ['Squat', 'squat'],
    ['Squat (Barbell)', 'back-squat'],
    ['Squat (Smith Machine)', 'smith-squat'],
    ['Seated Row (Cable)', 'seated-cable-row'],
    ['Seated Row (Machine)', 'machine-row'],
    ['Overhead Press (Dumbbell)', 'shoulder-press'],
    ['barbell_biceps_curl', 'barbell-curl'],
  ])('selects by the equipment of "%s"', expectMatch);

  it.each([
    ['Curl (leg)', 'leg-curl'],
    ['Back extension', 'back-extension'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Triceps Dip (Weighted)', 'weighted-dip'],
    ['Triceps Rope Pushdown', 'rope-pushdown'],
  ])('selects by the variant of "%s"', expectMatch);

  it.each([
    ['Standing barbell curl', 'barbell-curl'],
    ['Side plank (each side)', 'side-plank'],
    ['Crunch (Weighted)', 'crunch'],
  ])('accepts the implied words of "%s"', expectMatch);

  it.each([
    'Zottman carry',
    'Jefferson curl',
    'Neck curl',
    'Plank jacks',
    'Hamstring stretch',
    'Hammer Curl (Band)',
    'Squat 深蹲跳',
  ])('returns null for the unknown variant "%s"', (name) => {
    expect(matchExerciseName(name)).toBeNull();
  });

  it.each([
    '',
    'Row',
    'Press',
    'Dumbbell press',
    'Cable kickback',
    'Squat / Lunge',
    'Curl + press',
  ])('returns null for the ambiguous "%s"', (name) => {
    expect(matchExerciseName(name)).toBeNull();
  });
});
