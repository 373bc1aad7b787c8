// A server as a process of its own on free loopback ports, for cluster tests and benchmarks.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';

const RELEASE_ENTRY = join(import.meta.dirname, '../dist/main.js');

export const RELEASE_SETTINGS = {
  PUBLIC_URL: 'http://127.0.0.1',
  SECRET: 'a secret that is only for scratch databases',
  CONTACT_EMAIL: 'operator@example.org',
  MAIL_FROM: 'hereabouts@example.org',
};

type Environment = Record<string, string>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Resolves once the program has printed `ready`. It never outlives this process. */
export async function startProgram(
  [program = '', ...args]: string[],
  ready: RegExp,
  environment: Environment = {},
) {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...environment } });
  const kill = () => child.kill('SIGKILL');
  process.setMaxListeners(process.getMaxListeners() + 1).once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));

  let output = '';
  await new Promise<void>((resolve, reject) => {
    exited.then(() => reject(new Error(`${program} stopped at once:\n${output}`)), reject);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk.toString();
        if (ready.test(chunk.toString())) resolve();
      });
    }
  });

  return {
    output: () => output,
    signal: (signal: NodeJS.Signals): void => void child.kill(signal),
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

export async function startServerProcess(nodeArguments: string[], settings: Environment) {
  const HOST = '127.0.0.1';
  const PORT = settings.PORT ?? (await freePort());
  const METRICS_PORT = await freePort();
  const environment = { HOST, PORT, METRICS_PORT, ...settings };
  const program = await startProgram(
    [process.execPath, ...nodeArguments],
    /Listening/,
    environment,
  );

  return {
    ...program,
    url: `http://${HOST}:${PORT}`,
    /** One Prometheus sample, such as `process_cpu_seconds_total`. */
    async metric(name: string): Promise<number> {
      const response = await fetch(`http://${HOST}:${METRICS_PORT}/metrics`);
      const line = (await response.text()).split('\n').find((one) => one.startsWith(`${name} `));
      if (!line) throw new Error(`The server has no metric ${name}`);
      return Number(line.slice(name.length));
    },
  };
}

/** What `npm run build` made. Give it `DATABASE_URL` and any other setting that matters. */
export async function startRelease(settings: Environment): Promise<ServerProcess> {
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'hereabouts-media-'));
  const server = await startServerProcess([RELEASE_ENTRY], {
    ...RELEASE_SETTINGS,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    ...(!settings.S3_URL && { MEDIA_DIR }),
    ...settings,
  });
  return {
    ...server,
    stop: (signal) =>
      server.stop(signal).finally(() => rm(MEDIA_DIR, { recursive: true, force: true })),
  };
}

export async function freePort(): Promise<string> {
  return String(await getPort({ host: '127.0.0.1' }));
}
