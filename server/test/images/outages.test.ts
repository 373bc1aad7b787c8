import { DAY, Refusal } from '@hereabouts/common';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { heicFile } from '../../tools/heic-file';
import { uploadForm } from '../support/pictures';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { holdTimeouts } from '../support/timeouts';
import { SMALL_PHOTO, upload } from './support';

// A store that can give out halfway through an image's files.
const files = new Map<string, Buffer>();
let failing = false;
const unlessFailing = (work) => async (name: string, bytes?: Buffer) => {
  if (failing && name.includes('preview')) throw new Refusal('unavailable');
  return work(name, bytes);
};
const imageStore = {
  put: unlessFailing((name, bytes) => files.set(name, bytes)),
  get: unlessFailing((name) => files.get(name)),
  remove: unlessFailing((name) => files.delete(name)),
};

const server = await serverForFile({ adapters: { imageStore } });
beforeEach(() => {
  files.clear();
  failing = false;
});

test('the files of an upload that broke off are swept', async () => {
  failing = true;
  const reply = await (await server.member()).post('/images', uploadForm(SMALL_PHOTO));
  expect(reply).toMatchObject(refusal(503, 'unavailable'));
  expect(files.size).toBe(2);

  failing = false;
  server.clock.advance(DAY);
  await server.runJobs('sweep-images');
  expect(files.size).toBe(0);
});

test('a removal that broke off is finished by the sweep, and nothing is served meanwhile', async () => {
  const ana = await server.member();
  const photoUrl = await upload(ana);
  await ana.patch('/me', { photoUrl });

  failing = true;
  await ana.patch('/me', { photoUrl: null });
  await server.runJobs();
  failing = false;
  expect(files.size).toBe(1);
  expect((await ana.get(`${photoUrl}?size=preview`)).status).toBe(404);

  await server.runJobs('sweep-images');
  expect(files.size).toBe(0);
});

test('an upload that outlives its account leaves no file', async () => {
  const ana = await server.member();
  vi.spyOn(imageStore, 'put').mockImplementationOnce(async (name, bytes) => {
    await ana.delete('/me');
    await server.runJobs();
    files.set(name, bytes);
  });

  await ana.post('/images', uploadForm(SMALL_PHOTO));
  expect(files.size).toBe(1);

  await server.runJobs();
  expect(files.size).toBe(0);
});

test('deleting an account does not wait for a post that is claiming its upload', async () => {
  const ana = await server.member();
  const url = await upload(ana);

  await server.db.transaction().execute(async (post) => {
    await sql`select claim_image(${url}, ${ana.id}, null, ${server.clock.now()})`.execute(post);
    expect((await ana.delete('/me')).status).toBe(204);
  });
});

test('a HEIC that runs out of time is refused', async () => {
  const file = heicFile({ width: 64, height: 64, colourAt: () => [200, 120, 90] });
  holdTimeouts().runOut();

  const reply = await (await server.member()).post('/images', uploadForm(file));
  expect(reply).toMatchObject(refusal(415, 'image_damaged'));
  expect(reply.body.error.message).toContain('too long');
});
