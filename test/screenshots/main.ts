import { spawnSync } from 'node:child_process';
import path from 'node:path';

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
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
