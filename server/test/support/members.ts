// Signed-in members, made directly in the database.
import { randomBytes } from 'node:crypto';
import type { Core } from '../../src/core/core';
import { startSession } from '../../src/features/auth/sessions';

export function restClient(url: string, token?: string) {
  const call = (method: string) => async (path: string, body?: unknown) => {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    return {
      status,
      headers,
      bytes,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

export async function createMember(core: Pick<Core, 'db' | 'clock'>, url: string, fields = {}) {
  const unique = randomBytes(6).toString('hex');
  const user = await core.db
    .insertInto('users')
    .values({
      authSubject: unique,
      username: `member_${unique}`,
      createdAt: core.clock.now(),
      ...fields,
    })
    .returning(['id', 'username', 'authSubject'])
    .executeTakeFirstOrThrow();

  async function anotherDevice() {
    const token = await startSession(core, user.id);
    return { ...user, url, token, anotherDevice, ...restClient(url, token) };
  }
  return anotherDevice();
}
