import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { loadSecrets } from './secrets';

function createSecretsPath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'fitness-secrets-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, 'secrets.env');
}

test('a checkout keeps its secrets between runs', () => {
  const filePath = createSecretsPath();

  expect(loadSecrets(filePath)).toEqual(loadSecrets(filePath));
});

test('two checkouts share no secret', () => {
  const secrets = [createSecretsPath(), createSecretsPath()].flatMap((filePath) =>
    Object.values(loadSecrets(filePath)),
  );

  expect(new Set(secrets).size).toBe(4);
});

test('only the owner can read the file', () => {
  const filePath = createSecretsPath();

  loadSecrets(filePath);

  expect(statSync(filePath).mode & 0o777).toBe(0o600);
});
