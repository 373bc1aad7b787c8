// Image files in any S3-compatible store.
import { Refusal, SECOND } from '@hereabouts/common';
import { AwsClient } from 'aws4fetch';
import { codedError } from '../../core/logging';
import type { ImageStore } from './store';

const TIMEOUT = 10 * SECOND;

/** The address is `https://key:secret@host/bucket/any/prefix?region=name`. */
export function s3Store(address: string): ImageStore {
  const { origin, pathname, username, password, searchParams } = new URL(address);
  const bucket = origin + pathname.replace(/\/+$/, '');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    retries: 2,
  });

  async function exchange(method: string, name: string, body?: Buffer) {
    const signal = AbortSignal.timeout(TIMEOUT);
    const reply = await client.fetch(`${bucket}/${name}`, { method, body, signal });
    return { status: reply.status, bytes: Buffer.from(await reply.arrayBuffer()) };
  }

  async function call(method: string, name: string, body?: Buffer) {
    const reply = await exchange(method, name, body).catch(() => undefined);
    if (!reply || reply.status >= 500 || reply.status === 429) {
      throw new Refusal('unavailable', 'The image store cannot be reached.');
    }
    if (reply.status < 300) return reply.bytes;

    const code = /<Code>(\w+)</.exec(reply.bytes.toString())?.[1] ?? `HTTP ${reply.status}`;
    if (code === 'NoSuchKey') return undefined;
    throw codedError('The image store refused a call', code);
  }

  return {
    async put(name, bytes) {
      await call('PUT', name, bytes);
    },
    get: (name) => call('GET', name),
    async remove(name) {
      await call('DELETE', name);
    },
  };
}
