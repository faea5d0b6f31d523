import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { generateIdleTrace } from '../pose-generator';
import { readTraceFile } from './read-trace-file';

const frames = generateIdleTrace('squat', { durationMs: 100 });
const traceFile = { exercise: 'squat', width: 720, height: 1280, frames };

async function readContent(content: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'trace-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'trace');
  await writeFile(filePath, content);
  return readTraceFile(filePath);
}

test('reads a gzipped trace with labels', async () => {
  const content = gzipSync(JSON.stringify({ ...traceFile, expectedRepCount: 6, maxRepCount: 7 }));
  expect(await readContent(content)).toEqual({
    exercise: 'squat',
    repCountRange: { min: 6, max: 7 },
    frames,
  });
});

test('reads an uncompressed trace without labels', async () => {
  expect(await readContent(JSON.stringify(traceFile))).toEqual({
    exercise: 'squat',
    repCountRange: null,
    frames,
  });
});

test('rejects a truncated archive', async () => {
  const content = gzipSync(JSON.stringify(traceFile)).subarray(0, 40);
  await expect(readContent(content)).rejects.toThrow('content is not JSON or gzipped JSON');
});

test('names the path of an invalid field', async () => {
  const content = JSON.stringify({ ...traceFile, frames: [{ timestampMs: 0, landmarks: [] }] });
  await expect(readContent(content)).rejects.toThrow('frames.0.landmarks');
});
