import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isMap, isScalar, isSeq, LineCounter, parseDocument, stringify } from 'yaml';

import { importText } from './test-support';

/** Each `WORD` and `NUMBER` becomes a unique value, which the result must show. */
const LINES = [
  'WORD',
  'WORD 2xNUMBER',
  'NUMBER WORD',
  'Squat 2xNUMBER WORD',
  'Plank NUMBERs, WORD',
  'NUMBER squats @ NUMBER kg',
  'Run NUMBER min NUMBER',
];
const STRUCTURE_KEYS = [
  'exercises',
  'workouts',
  'steps',
  'superset',
  'warmup',
  'main',
  'Monday',
  'Squat',
  'repeat 2',
  'heavy',
  'extra',
];
/** Outside an exercise, these describe a workout or a plan. */
const METADATA_KEYS = ['tags', 'notes', 'name'];

const line = fc.constantFrom(...LINES);
const exercise = fc.record(
  {
    exercise: fc.constantFrom('Squat', 'WORD'),
    sets: fc.constant(2),
    reps: fc.constantFrom('NUMBER', 'NUMBER WORD', 'WORD'),
    weight: fc.constantFrom('NUMBER kg', 'NUMBER', 'WORD'),
    rest: fc.constantFrom('NUMBERs', 'WORD'),
    cues: fc.constant('WORD'),
    extra: line,
  },
  { requiredKeys: ['exercise'] },
);
const { node } = fc.letrec((tie) => ({
  node: fc.oneof(
    { maxDepth: 3 },
    line,
    exercise,
    fc.array(tie('node'), { minLength: 1, maxLength: 3 }),
    fc.dictionary(fc.constantFrom(...STRUCTURE_KEYS, ...METADATA_KEYS), tie('node'), {
      minKeys: 1,
      maxKeys: 3,
    }),
  ),
}));

function fillPlaceholders(text) {
  let count = 100;
  return text.replace(/WORD|NUMBER/g, (placeholder) => {
    count += 1;
    return placeholder === 'NUMBER'
      ? count
      : `zq${String(count).replace(/\d/g, (digit) => 'abcdefghij'[digit])}`;
  });
}

/** Lists the unique values outside metadata, each with the lines on which it and its parents start. */
function listValues(text) {
  const lineCounter = new LineCounter();
  function visitNode(yamlNode, parentLines) {
    const lines = [...parentLines, lineCounter.linePos(yamlNode.range[0]).line];
    if (isScalar(yamlNode))
      return (yamlNode.source.match(/zq\w+|\d{3}/g) ?? []).map((value) => ({ value, lines }));
    if (isSeq(yamlNode)) return yamlNode.items.flatMap((item) => visitNode(item, lines));
    const pairs = isMap(yamlNode)
      ? yamlNode.items.filter(({ key }) => !METADATA_KEYS.includes(key.value))
      : [];
    return pairs.flatMap(({ key, value }) =>
      visitNode(value, [...lines, lineCounter.linePos(key.range[0]).line]),
    );
  }
  return visitNode(parseDocument(text, { lineCounter }).contents, []);
}

test('every scalar is in a step, a name, a note, a metadata key or the skipped list', () => {
  fc.assert(
    fc.property(node, (content) => {
      // The first line is not an entry, so that a skipped line cannot represent the whole file.
      const text = fillPlaceholders(
        stringify(
          { author: 'Me', exercises: ['10 burpees'], plan: content },
          { aliasDuplicateObjects: false },
        ),
      );
      const { workouts, skippedEntries } = importText(text);
      const minutes = workouts.flatMap(({ definition }) =>
        definition.steps.map((step) => step.targetSec / 60),
      );
      const shownText = JSON.stringify([workouts, minutes]).toLowerCase();
      const skippedLines = skippedEntries.map(({ lineNumber }) => lineNumber);

      const lostValues = listValues(text).filter(
        ({ value, lines }) =>
          !shownText.includes(value) &&
          !lines.some((lineNumber) => skippedLines.includes(lineNumber)),
      );
      expect(lostValues, text).toEqual([]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
