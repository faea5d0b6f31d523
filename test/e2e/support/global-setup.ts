import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview');

function exportPreview(outputDirectory: string): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/**
 * Exports and serves the preview, unless PREVIEW_URL names one that is already running. Runs with
 * the same PREVIEW_EXPORT_DIRECTORY, an absolute path, share the first one's export.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;

  const sharedDirectory = process.env.PREVIEW_EXPORT_DIRECTORY;
  const outputDirectory = sharedDirectory || mkdtempSync(path.join(tmpdir(), 'fitness-preview-'));
  if (!existsSync(path.join(outputDirectory, 'index.html'))) exportPreview(outputDirectory);

  const server = createServer(
    sirv(outputDirectory, { single: true, etag: true, dotfiles: true }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
    if (!sharedDirectory) rmSync(outputDirectory, { recursive: true });
  };
}
