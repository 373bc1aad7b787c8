// What holds for a whole database: its encoding, the SECRET it was first used with, and its epoch.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { keyedHash } from '../secrets';
import { StartupError } from '../settings';
import type { Database } from './connect';

// SQL_ASCII keeps whatever bytes it is given. Any other would fail at the first emoji.
const ENCODINGS = ['UTF8', 'SQL_ASCII'];

export async function checkEncoding(db: Database): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (!ENCODINGS.includes(encoding)) {
    throw new StartupError(`DATABASE_URL: the database's encoding must be UTF8, not ${encoding}`);
  }
}

export async function checkSecret(db: Database, secret: string): Promise<void> {
  const secretFingerprint = keyedHash(secret, 'fingerprint', '');
  await db
    .insertInto('installation')
    .values({ secretFingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const stored = await db
    .selectFrom('installation')
    .select('secretFingerprint')
    .executeTakeFirstOrThrow();
  if (stored.secretFingerprint !== secretFingerprint) {
    throw new StartupError(
      'SECRET is not the one this database was created with. With another, nobody could reach their account.',
    );
  }
}

/** After a restore, revisions repeat. A new epoch tells phones to drop what they have cached. */
export async function renewEpoch(db: Database): Promise<void> {
  await db.updateTable('installation').set({ epoch: randomUUID() }).execute();
}
