import { afterAll, expect, test } from 'vitest';
import { createLog } from '../../src/core/logging';
import { openImageStore } from '../../src/features/images/open-store';
import { testStoreContract } from '../images/store-contract';
import { startS3 } from './services';

const s3 = await startS3();
afterAll(() => s3.stop());

const open = (S3_URL: string) => openImageStore({ S3_URL }, createLog({ write() {} }));
const changed = (parts: Partial<URL>) => Object.assign(new URL(s3.url), parts).href;

testStoreContract(() => open(`${s3.url}/a/prefix/?region=us-east-1`));

test('a wrong secret or bucket is named at start', async () => {
  await expect(open(changed({ password: 'not-the-secret' }))).rejects.toThrow(
    'S3_URL: cannot keep files (SignatureDoesNotMatch)',
  );
  await expect(open(changed({ pathname: '/no-such-bucket' }))).rejects.toThrow(
    'S3_URL: cannot keep files (NoSuchBucket)',
  );
});

test('a store that is down lets the server start, and is not taken for an empty one', async () => {
  const stopped = await startS3();
  await stopped.stop();

  const store = await open(stopped.url);

  await expect(store.get('any')).rejects.toMatchObject({ code: 'unavailable' });
  await expect(store.remove('any')).rejects.toMatchObject({ code: 'unavailable' });
});
