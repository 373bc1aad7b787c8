// Image files in a folder, spread over subfolders by the start of their names.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCodeOf } from '../../core/logging';
import type { ImageStore } from './store';

export function folderStore(folder: string): ImageStore {
  const pathOf = (name: string) => join(folder, name.slice(0, 2), name);

  return {
    async put(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { flush: true, mode: 0o600 });
    },
    get: (name) =>
      readFile(pathOf(name)).catch((failure: unknown) => {
        if (errorCodeOf(failure) === 'ENOENT') return undefined;
        throw failure;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
