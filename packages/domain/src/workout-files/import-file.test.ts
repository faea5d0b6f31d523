import { strFromU8, strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { importFile } from './import-file';
import { WORKOUT_BYTES } from './test-support';

const MB = 1024 * 1024;

/** Zips one stored workout, and lets `corrupt` edit it. `centralOffset` locates its directory entry. */
function createEditedZip(corrupt) {
  const zip = zipSync({ 'legs.yml': WORKOUT_BYTES }, { level: 0 });
  const view = new DataView(zip.buffer);
  corrupt(view, view.getUint32(zip.length - 6, true));
  return zip;
}

describe('a zip', () => {
  test('ignores directories and macOS metadata', () => {
    const zip = zipSync({
      plans: { 'legs.YAML': WORKOUT_BYTES, '._legs.yaml': WORKOUT_BYTES },
      __MACOSX: { 'a.yml': WORKOUT_BYTES },
    });

    expect(importFile('plans.zip', zip)).toMatchObject({
      workouts: [{ definition: { name: 'Legs' } }],
      skippedEntries: [],
    });
  });

  test('lists other and broken files as skipped, and imports the rest', () => {
    const zip = zipSync({
      'photo.png': new Uint8Array(4),
      'broken.yml': strToU8('a: 1\nb: [2'),
      'legs.yml': WORKOUT_BYTES,
    });

    expect(importFile('plans.zip', zip)).toMatchObject({
      workouts: [{ definition: { name: 'Legs' } }],
      skippedEntries: [{ file: 'photo.png' }, { file: 'broken.yml', lineNumber: 2 }],
    });
  });

  test('imports each of two files with the same name', () => {
    const zip = zipSync({
      'a.yml': strToU8('exercises: [5 burpees, 30s plank, 5 lunges]'),
      'b.yml': WORKOUT_BYTES,
    });
    const renamedZip = strToU8(strFromU8(zip, true).replaceAll('b.yml', 'a.yml'), true);

    expect(importFile('plans.zip', renamedZip).workouts).toHaveLength(2);
  });

  test('reads a UTF-8 name that lacks the UTF-8 flag', () => {
    const zip = zipSync({ 'früh.yml': strToU8('exercises: [10 squats]') });
    const view = new DataView(zip.buffer);
    view.setUint16(view.getUint32(zip.length - 6, true) + 8, 0, true);

    expect(importFile('plans.zip', zip).workouts[0].definition.name).toBe('Früh');
  });

  test('reads a name that contains the signature of a directory entry', () => {
    const zip = zipSync({
      'a.yml': WORKOUT_BYTES,
      [`PK\x01\x02${'b'.repeat(40)}.yml`]: WORKOUT_BYTES,
    });

    expect(importFile('plans.zip', zip).workouts).toHaveLength(2);
  });

  test('imports a streamed file that follows a stored zip', () => {
    const chunks = [];
    const zip = new Zip((_error, chunk) => chunks.push(...chunk));
    const files = {
      'old.zip': zipSync({ 'legs.yml': strToU8('a: 1') }),
      'legs.yml': WORKOUT_BYTES,
    };
    for (const [name, bytes] of Object.entries(files)) {
      const file = new ZipPassThrough(name);
      zip.add(file);
      file.push(bytes, true);
    }
    zip.end();

    expect(importFile('plans.zip', Uint8Array.from(chunks)).workouts).toHaveLength(1);
  });
});

describe('bad input', () => {
  const aliasLevels = Array.from(
    { length: 12 },
    (_, level) => `l${level + 1}: &l${level + 1} [${Array(9).fill(`*l${level}`)}]`,
  );
  const distinctLines = Array.from({ length: 15_001 }, (_, index) => `- Move ${index}`);
  const manyFiles = Object.fromEntries(
    Array.from({ length: 1001 }, (_, index) => [`${index}.yml`, new Uint8Array()]),
  );

  test.each([
    ['larger than 10 MB', 'a.yml', () => new Uint8Array(10 * MB + 1)],
    ['empty', 'a.yml', () => new Uint8Array()],
    ['binary', 'a.yml', () => Uint8Array.of(0x89, 0x50, 0, 1)],
    ['not UTF-8', 'a.yml', () => Uint8Array.of(0x46, 0x72, 0xfc, 0x68)],
    ['aliases', 'a.yml', () => strToU8(['l0: &l0 [a]', ...aliasLevels].join('\n'))],
    ['nested more than', 'a.yml', () => strToU8('['.repeat(10_000))],
    ['Line 2: This is not valid YAML', 'a.yml', () => strToU8('exercises:\n\t- 10 squats')],
    ['cannot be stored', 'a.yml', () => strToU8('name: "a\\0b"\nexercises: [10 squats]')],
    ['longer than 20,000', 'a.yml', () => strToU8(`weight: "1${' '.repeat(80_000)}!"`)],
    ['400,000 words', 'a.zip', () => zipSync({ 'a.yml': strToU8('- a\n'.repeat(140_000)) })],
    ['120,000 keys and values', 'a.yml', () => strToU8(`[${'a,'.repeat(120_001)}]`)],
    ['15,000 different values', 'a.yml', () => strToU8(distinctLines.join('\n'))],
    ['10,000 entries', 'a.yml', () => strToU8('- a\n'.repeat(10_001))],
    ['more than 100 errors', 'a.yml', () => strToU8(`[${','.repeat(1000)}]`)],
    ['5,000 entries', 'a.yml', () => strToU8(`exercises:\n${'- a\n'.repeat(5001)}`)],
    ['No workout was found', 'a.yml', () => strToU8('colour: blue')],
    ['corrupt or incomplete', 'a.zip', () => zipSync({ 'legs.yml': WORKOUT_BYTES }).slice(0, 40)],
    ['more than 1,000 entries', 'a.zip', () => zipSync(manyFiles)],
    [
      'encrypted',
      'a.zip',
      () => createEditedZip((view, centralOffset) => view.setUint16(centralOffset + 8, 1, true)),
    ],
    [
      'more than 50 MB',
      'a.zip',
      () =>
        createEditedZip((view, centralOffset) => view.setUint32(centralOffset + 24, 51 * MB, true)),
    ],
    [
      'larger size than it declares',
      'a.zip',
      () => createEditedZip((view, centralOffset) => view.setUint32(centralOffset + 24, 5, true)),
    ],
    [
      'cannot unpack',
      'a.zip',
      () => createEditedZip((view, centralOffset) => view.setUint16(centralOffset + 10, 12, true)),
    ],
    ['The file is corrupt', 'a.zip', () => createEditedZip((view) => view.setUint8(45, 0x58))],
  ])('is rejected with a message that says "%s"', (cause, name, createBytes) => {
    expect(importFile(name, createBytes())).toEqual({ error: expect.stringContaining(cause) });
  });
});
