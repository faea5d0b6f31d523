import { expect, test } from 'vitest';

import { advanceCycle, createCycleState, type Sample } from './cycle-detector';

const THRESHOLDS = { far: 0.5, returnFraction: 0.6 };

/** Runs the state machine over `values`. */
function runValues(values: number[], intervalMs = 250) {
  const samples = values.map(
    (value, index) => ({ value, timestampMs: intervalMs * index }) as Sample,
  );
  let state = createCycleState(samples[0]!);
  const phases = [];
  const events = [];
  for (const sample of samples.slice(1)) {
    const transition = advanceCycle(state, sample, THRESHOLDS);
    state = transition.state;
    phases.push(state.phase);
    if (transition.event) events.push(transition.event.type);
  }
  return { phases, events, cycle: state.cycle };
}

const repeatValue = (value: number, durationMs: number) => Array(durationMs / 250).fill(value);

test('a full cycle passes every phase', () => {
  expect(runValues([0, 0.3, 0.7, 1, 1, 0.6, 0.3]).phases).toEqual([
    'outbound',
    'far',
    'far',
    'returning',
    'returning',
    'start',
  ]);
});

test('a full cycle reports the far threshold, its peak and its return', () => {
  expect(runValues([0, 0.7, 1, 1, 0.3]).events).toEqual(['far', 'peak', 'full']);
});

test('a cycle that returns before the far threshold is partial', () => {
  expect(runValues([0, 0.4, 0]).events).toEqual(['partial']);
});

test('noise stays in the start phase', () => {
  expect(runValues([0, 0.04, 0, 0.04]).phases).toEqual(['start', 'start', 'start']);
});

test('the start value follows a falling signal', () => {
  expect(runValues([0.4, 0.2, 0, 0.55]).events).toEqual(['far']);
});

test('a hesitation on the way out does not end the cycle', () => {
  expect(runValues([0, 0.4, 0.12, 0.55]).events).toEqual(['far']);
});

test('a rise after a sticking point has its own peak', () => {
  expect(runValues([0, 0.6, 0.6, 0.8, 1, 1]).events).toEqual(['far', 'peak', 'peak']);
});

test('a rest on the way out becomes the start', () => {
  expect(runValues([0, ...repeatValue(0.3, 6000)]).cycle.startValue).toBe(0.3);
});

test('a cycle times out during a long rest at its peak', () => {
  expect(runValues([0, ...repeatValue(1, 21_000), 0]).events).not.toContain('full');
});

test('a slow rise at a high frame rate does not count as a peak', () => {
  const values = Array.from({ length: 50 }, (_, index) => index * 0.02);
  expect(runValues(values, 33).events).toEqual(['far']);
});
