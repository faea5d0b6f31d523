import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCropGraphs } from '../crop-graph/crop-graph';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../packages/pose/models');

for (const [fileName, content] of Object.entries(createCropGraphs())) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  console.log(`${fileName}: ${content.length} bytes`);
}
