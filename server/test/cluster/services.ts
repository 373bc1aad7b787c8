// A Redis and an S3-compatible store of the tests' own, from `redis-server` and `minio` on PATH.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort, startProgram } from '../../tools/server-process';

export async function startRedis(port?: string) {
  port ??= await freePort();
  const command = ['redis-server', '--bind', '127.0.0.1', '--port', port, '--save', ''];
  const program = await startProgram(command, /Ready to accept connections/);
  return { ...program, port, url: `redis://127.0.0.1:${port}` };
}

/** `url` names an empty bucket, with the keys as its user and password. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), 'hereabouts-s3-'));
  const address = `127.0.0.1:${await freePort()}`;
  const keys = { accessKeyId: 'scratch', secretAccessKey: 'scratch-secret' };
  const program = await startProgram(
    ['minio', 'server', join(folder, 'data'), '--address', address],
    /API:/,
    {
      HOME: folder,
      MINIO_ROOT_USER: keys.accessKeyId,
      MINIO_ROOT_PASSWORD: keys.secretAccessKey,
      MINIO_BROWSER: 'off',
      MINIO_UPDATE: 'off',
    },
  );
  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1' });
  const created = await client.fetch(`http://${address}/images`, { method: 'PUT' });
  if (!created.ok) throw new Error(`No bucket: ${await created.text()}`);

  return {
    url: `http://${keys.accessKeyId}:${keys.secretAccessKey}@${address}/images`,
    async stop() {
      await program.stop('SIGKILL');
      await rm(folder, { recursive: true });
    },
  };
}
