import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listCountedEntries } from './entries';

const spanArbitrary = fc.tuple(fc.nat(30), fc.nat(8));

function isOverlapping(first, second): boolean {
  return first.startedAtMs < second.endedAtMs && second.startedAtMs < first.endedAtMs;
}

test('a total counts an entry if and only if it overlaps no higher counted one', () => {
  const property = fc.property(fc.array(spanArbitrary), (spans) => {
    const entries = spans.map(([startedAtMs, durationMs], index) => ({
      sessionId: String(index),
      metricValue: index + 1,
      startedAtMs,
      endedAtMs: startedAtMs + durationMs,
      submittedAtMs: 0,
    }));

    const countedEntries = listCountedEntries({ metric: 'reps', scoring: 'total' }, entries);

    const isSuperseded = (entry) =>
      countedEntries.some(
        (other) => other.metricValue > entry.metricValue && isOverlapping(entry, other),
      );
    expect(new Set(countedEntries)).toEqual(
      new Set(entries.filter((entry) => !isSuperseded(entry))),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
