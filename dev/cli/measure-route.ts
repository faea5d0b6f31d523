import { type OutdoorSport, outdoorSportSchema } from '@fitness/domain/routes';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { resolveCallerPath } from '../caller-path';
import { measureGpxDistanceM } from './routes/measure-gpx';

const USAGE = 'usage: npm run -s measure-route -- --sport running|cycling FILE...';

function parseCommandLine(): { sport: OutdoorSport; files: string[] } {
  const { values, positionals } = parseArgs({
    options: { sport: { type: 'string' } },
    allowPositionals: true,
    strict: false,
  });
  const { sport: sportName, ...unknownOptions } = values;
  const sport = outdoorSportSchema.safeParse(sportName);
  if (!sport.success || positionals.length === 0 || Object.keys(unknownOptions).length > 0) {
    console.error(USAGE);
    process.exit(2);
  }
  return { sport: sport.data, files: positionals };
}

const { sport, files } = parseCommandLine();

for (const file of files) {
  try {
    const distanceM = measureGpxDistanceM(readFileSync(resolveCallerPath(file)), sport);
    console.log(JSON.stringify({ file, distanceM }));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`${file}: ${message.replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
}
