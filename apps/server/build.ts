import { build } from 'esbuild';

import domainManifest from '../../packages/domain/package.json' with { type: 'json' };
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/moderate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain package is TypeScript source, so it is bundled. The rest loads from node_modules.
  external: Object.keys({ ...manifest.dependencies, ...domainManifest.dependencies }).filter(
    (name) => !name.startsWith('@fitness/'),
  ),
  logLevel: 'info',
});
