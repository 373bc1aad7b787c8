import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createLog } from '../../src/core/logging';
import { openImageStore } from '../../src/features/images/open-store';
import { testStoreContract } from './store-contract';

const scratch = await mkdtemp(join(tmpdir(), 'hereabouts-store-'));
afterAll(() => rm(scratch, { recursive: true }));

const open = (folder: string) => openImageStore({ MEDIA_DIR: join(scratch, folder) }, createLog());

testStoreContract(() => open('not/made/yet'));

test('a folder that cannot be written to is named at start', async () => {
  await writeFile(join(scratch, 'a-file'), '');
  await expect(open('a-file')).rejects.toThrow('MEDIA_DIR: cannot keep files (ENOTDIR)');
});
