import { spawnSync } from 'node:child_process';

import { resolveCallerPath } from '../../dev/caller-path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('usage: npm run screenshots -- OUTPUT_DIRECTORY [FILE_FILTER...]');
  process.exit(2);
}

const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--project=screenshots', ...playwrightArguments],
  {
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: resolveCallerPath(outputDirectory),
    },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
