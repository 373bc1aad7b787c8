// Bundles our own code into dist/, one file an entry. Libraries stay in node_modules.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const serverFolder = join(import.meta.dirname, '..');
const outdir = join(serverFolder, 'dist');

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: serverFolder,
  entryPoints: [
    // The server
    'src/main.ts',
    // Started by the server as a thread
    'src/features/images/heic-worker.js',
    // The operator's commands
    'src/cli.ts',
  ],
  entryNames: '[name]',
  outdir,
  bundle: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@hereabouts/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
