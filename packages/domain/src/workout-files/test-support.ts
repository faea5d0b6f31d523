import { strToU8 } from 'fflate';

import { importFile } from './import-file';
import type { ImportResult } from './import-result';

export function importText(text: string): ImportResult {
  return importFile('leg-day.yml', strToU8(text));
}
