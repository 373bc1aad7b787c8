// What a bundle was made from, as its source map tells it.
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import { ROOT } from '../support/expo';

const RELEASE_SOURCE =
  /^(common\/src\/|server\/(src\/|package\.json$)|mobile\/(src\/|native\/|assets\/|App\.tsx$|index\.ts$))/;

/** The project's own files, by their paths from its root. */
export function ownSources(sourceMap: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return (
    sources
      // Metro's paths start at the root, and esbuild's at the map.
      .map((source: string) => join(source.startsWith('/') ? ROOT : dirname(sourceMap), source))
      .map((path: string) => relative(ROOT, path).replaceAll(sep, '/'))
      .filter((path: string) => !path.includes('node_modules/') && existsSync(join(ROOT, path)))
  );
}

export function strays(sourceMap: string): string[] {
  return ownSources(sourceMap).filter((path) => !RELEASE_SOURCE.test(path));
}
