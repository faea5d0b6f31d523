import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';

const directory = mkdtempSync(join(tmpdir(), 'measure-route-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(...commandArguments: string[]) {
  const script = join(import.meta.dirname, 'measure-route.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

describe('measure-route with an invalid and a valid file', () => {
  writeFileSync(join(directory, 'invalid.gpx'), '<gpx>\n<trk>\n');
  writeFileSync(
    join(directory, 'valid.gpx'),
    `<gpx><trk><trkseg>
      <trkpt lat="45" lon="15"><time>2026-05-01T07:00:00Z</time></trkpt>
      <trkpt lat="45.001" lon="15"><time>2026-05-01T07:00:30Z</time></trkpt>
    </trkseg></trk></gpx>`,
  );
  const result = runCommand('--sport', 'running', 'invalid.gpx', 'valid.gpx');

  it('prints one JSON line for the valid file', () => {
    expect(result.stdout).toBe('{"file":"valid.gpx","distanceM":111}\n');
  });

  it('prints one error line for the invalid file', () => {
    expect(result.stderr).toMatch(/^invalid\.gpx: .*invalid XML.*\n$/);
  });

  it('exits with status 1', () => {
    expect(result.status).toBe(1);
  });
});

it('prints the usage for an unknown sport', () => {
  expect(runCommand('--sport', 'rowing', 'valid.gpx')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--sport running|cycling') as string,
  });
});
