// The PostgreSQL server that development, tests and benchmarks make their databases on.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { StartupError } from '../src/core/settings';

const ENV_FILE = new URL('../../.env', import.meta.url);
// Debian and its kin admit the OS user on this socket, but ask for a password over TCP.
const SOCKET_FOLDER = '/var/run/postgresql';

function serverUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres${socket}`;
}

async function administer(work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: serverUrl(), connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await work(client);
  } catch (failure) {
    throw new StartupError(
      `PostgreSQL is unreachable or refused: ${String(failure)}\n` +
        'Start it, or set DATABASE_URL (in the environment or in .env) for a role that may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and returns its address. */
export async function ensureDatabase(name: string, encoding?: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    // Only the C locale goes with every encoding.
    const charset = encoding ? `${escapeLiteral(encoding)} locale 'C'` : `'UTF8'`;
    await client.query(
      `create database ${escapeIdentifier(name)} template template0 encoding ${charset}`,
    );
  });
  const url = new URL(serverUrl());
  url.pathname = name;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}

export async function createScratchDatabase(
  encoding?: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `hereabouts_scratch_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name, encoding),
    drop: () => dropDatabase(name),
  };
}
