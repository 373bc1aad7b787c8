// What development keeps between runs: a secret and files in dev/.data, and a database to match.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Server } from '@hereabouts/server/app';
import { randomToken } from '@hereabouts/server/core/secrets';
import { dropDatabase, ensureDatabase } from '@hereabouts/server/tools/local-postgres';
import { seed } from './seed/seed';

const FOLDER = join(import.meta.dirname, '../.data');
const HALF_SEEDED = join(FOLDER, 'seeding');

export async function openDevData(fresh: boolean) {
  await mkdir(FOLDER, { recursive: true });
  const secret = await keep('secret', randomToken());
  // A database is tied to its secret and its files, so each clone has one of its own.
  const name = await keep('database', `hereabouts_dev_${randomBytes(3).toString('hex')}`);
  const dataFolder = join(FOLDER, 'files');

  if (fresh || existsSync(HALF_SEEDED)) {
    await dropDatabase(name);
    await rm(dataFolder, { recursive: true, force: true });
  }
  return { secret, dataFolder, databaseUrl: await ensureDatabase(name) };
}

export async function seedOnce(server: Server): Promise<void> {
  if (await server.core.db.selectFrom('rooms').select('geohash').limit(1).executeTakeFirst())
    return;
  console.log('Writing the sample conversations…');
  await writeFile(HALF_SEEDED, '');
  await seed(server);
  await rm(HALF_SEEDED);
}

async function keep(name: string, firstValue: string): Promise<string> {
  const file = join(FOLDER, name);
  if (!existsSync(file)) await writeFile(file, firstValue, { mode: 0o600 });
  return readFile(file, 'utf8');
}
