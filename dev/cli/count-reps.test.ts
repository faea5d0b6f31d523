import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import type { PoseFrame } from '@fitness/pose/landmarks';
import { afterAll, describe, expect, it } from 'vitest';

import { generateExerciseTrace, generateHoldTrace } from '../pose-generator';

const directory = mkdtempSync(path.join(tmpdir(), 'count-reps-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTrace(fileName: string, exercise: string, frames: PoseFrame[]): void {
  const { width, height } = frames[0]!;
  const content = gzipSync(JSON.stringify({ exercise, width, height, frames }));
  writeFileSync(path.join(directory, fileName), content);
}

function writeSquatTrace(
  fileName: string,
  exercise: string,
  repCount: number,
  amplitude = 1,
): void {
  writeTrace(fileName, exercise, generateExerciseTrace('squat', { repCount, amplitude, fps: 15 }));
}

function runCommand(commandArguments: string[]) {
  const script = path.join(import.meta.dirname, 'count-reps.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

writeSquatTrace('three.json.gz', 'squat', 3);
writeSquatTrace('two.json.gz', 'squat', 2);
writeSquatTrace('mislabelled.json.gz', 'pull-up', 2);
writeSquatTrace('variant.json.gz', 'back-squat', 2);
writeSquatTrace('idle.json.gz', 'none', 0);
writeFileSync(path.join(directory, 'broken.json'), '{');

describe('with a bad file between two traces', () => {
  const { stdout, stderr, status } = runCommand(['three.json.gz', 'broken.json', 'two.json.gz']);

  it('prints one line for each trace, in order', () => {
    expect(
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { file: 'three.json.gz', exercise: 'squat', repCount: 3 },
      { file: 'two.json.gz', exercise: 'squat', repCount: 2 },
    ]);
  });

  it('prints the time of each rep', () => {
    const { repTimestampsMs } = JSON.parse(stdout.split('\n')[0]!);
    expect(repTimestampsMs).toEqual([2100, 4100, 6100].map((timeMs) => expect.closeTo(timeMs, -3)));
  });

  it('prints a one-line error for the bad file', () => {
    expect(stderr).toMatch(/^broken\.json: invalid trace: .*\n$/);
  });

  it('exits with a failure', () => {
    expect(status).toBe(1);
  });
});

it("prefers --exercise to the file's exercise", () => {
  const { stdout } = runCommand(['--exercise', 'squat', 'mislabelled.json.gz']);
  expect(JSON.parse(stdout)).toMatchObject({ exercise: 'squat', repCount: 2 });
});

it('lists the exercise ids when --exercise is unknown', () => {
  const { stderr } = runCommand(['--exercise', 'juggling', 'two.json.gz']);
  expect(stderr).toMatch(/^count-reps: unknown exercise "juggling"; expected one of squat, /);
});

it("counts a variant with its movement's counter", () => {
  const { stdout } = runCommand(['variant.json.gz']);
  expect(JSON.parse(stdout)).toMatchObject({ exercise: 'back-squat', repCount: 2 });
});

it('counts only valid reps with --strict', () => {
  writeSquatTrace('shallow.json.gz', 'squat', 2, 0.7);
  const { stdout } = runCommand(['--strict', 'two.json.gz', 'shallow.json.gz']);
  expect(stdout.match(/"repCount":\d+/g)).toEqual(['"repCount":2', '"repCount":0']);
});

it('prints holdSec for a hold', () => {
  writeTrace('plank.json.gz', 'plank', generateHoldTrace('plank', { durationMs: 4100, fps: 10 }));
  const { stdout } = runCommand(['plank.json.gz']);
  expect(JSON.parse(stdout)).toMatchObject({ exercise: 'plank', repCount: 0, holdSec: 4 });
});

describe('--recognize', () => {
  it("ignores the file's exercise", () => {
    const { stdout } = runCommand(['--recognize', 'mislabelled.json.gz']);
    expect(JSON.parse(stdout)).toMatchObject({ exercise: 'squat', repCount: 2 });
  });

  it('prints a null exercise for a trace without a set', () => {
    const { stdout } = runCommand(['--recognize', 'idle.json.gz']);
    expect(JSON.parse(stdout)).toMatchObject({ exercise: null, repCount: 0, repTimestampsMs: [] });
  });

  it('rejects --exercise', () => {
    const { stderr } = runCommand(['--recognize', '--exercise', 'squat', 'two.json.gz']);
    expect(stderr).toBe('count-reps: --exercise and --recognize exclude each other\n');
  });
});
