import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import manifest from './package.json';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['server', 'api', 'worker', 'admin'].map((name) => `src/main/${name}.ts`),
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  // The workspace packages are TypeScript source, so they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@ponleu/')),
  logLevel: 'info',
});
