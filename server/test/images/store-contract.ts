// What every image store must do.
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import type { ImageStore } from '../../src/features/images/store';

const newName = () => `${randomBytes(16).toString('hex')}.full.jpeg`;

export function testStoreContract(open: () => Promise<ImageStore>) {
  test('another process gets back the very bytes', async () => {
    const [name, bytes] = [newName(), randomBytes(2_000_000)];
    await (await open()).put(name, bytes);
    expect((await (await open()).get(name)).equals(bytes)).toBe(true);
  });

  test('a file that was never put is not there', async () => {
    expect(await (await open()).get(newName())).toBeUndefined();
  });

  test('removing takes one file away, and can be repeated', async () => {
    const store = await open();
    const names = Array.from({ length: 10 }, newName);
    await Promise.all(names.map((name) => store.put(name, Buffer.from(name))));

    await store.remove(names[0]);
    await store.remove(names[0]);

    const left = await Promise.all(names.map(async (name) => (await store.get(name))?.toString()));
    expect(left).toEqual([undefined, ...names.slice(1)]);
  });
}
