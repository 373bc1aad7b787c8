// Exports the dev app for the web before the tests, unless nothing that goes into it has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, ROOT } from './expo';

const INPUTS = ['package-lock.json', 'common', 'mobile', 'dev'];
const NOT_BUNDLED = /^(\..*|node_modules|dist|android|ios|test|server|.*\.tsbuildinfo)$/;

export const WEB_EXPORT = join(ROOT, 'dev/.cache/web');

export default async function exportWebApp() {
  const stamp = join(WEB_EXPORT, `.${fingerprint()}`);
  if (existsSync(stamp)) return;

  console.log('Exporting the app for the web…');
  await expo('dev', ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT]);
  writeFileSync(stamp, '');
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap((input) => filesIn(join(ROOT, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_BUNDLED.test(name))
    .flatMap((name) => filesIn(join(path, name)));
}
