import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { LIMITS, MINUTE } from '@hereabouts/common';
import { expect, onTestFinished, test } from 'vitest';
import type { Member } from '../support/members';
import { cameraPhoto, cornersOf, uploadForm } from '../support/pictures';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { SMALL_PHOTO, storedFiles, upload } from './support';

const server = await serverForFile();

/** An upload whose body the test writes by hand, and may never finish. */
function beginUpload({ url, token }: Member, headers = {}) {
  const call = request(`${url}/images`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  call.on('error', () => {});
  call.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n');
  onTestFinished(() => void call.destroy());
  return call;
}

async function replyTo(call) {
  const [response] = await once(call, 'response');
  return { status: response.statusCode, body: await json(response) };
}

const padded = (length: number) => Buffer.concat([SMALL_PHOTO], length);

test('an upload is measured, and only covered files are stored', async () => {
  const ana = await server.member();
  const bottomLeft = { left: 0, top: 0.5, width: 0.5, height: 0.5 };

  const { body } = await ana.post('/images', uploadForm(await cameraPhoto(), [bottomLeft]));

  expect(body).toEqual({
    imageUrl: expect.stringMatching(/^\/images\/[0-9a-f]{32}$/),
    width: 300,
    height: 400,
    thumbhash: expect.any(String),
  });
  const paths = await storedFiles(server, body.imageUrl);
  expect(paths).toHaveLength(3);
  for (const path of paths) {
    const file = await readFile(join(server.mediaFolder, path));
    expect(await cornersOf(file)).toEqual(['red', 'green', 'black', 'yellow']);
  }
});

test('5 MB is accepted, and one byte more is not', async () => {
  const ana = await server.member();
  const send = (length: number) => ana.post('/images', uploadForm(padded(length)));

  expect((await send(LIMITS.imageBytes)).status).toBe(200);
  expect(await send(LIMITS.imageBytes + 1)).toMatchObject(refusal(413, 'image_too_large'));
  expect(await send(12_000_000)).toMatchObject(refusal(413, 'image_too_large'));
});

test('a file declared too large is refused before it is sent', async () => {
  const call = beginUpload(await server.member(), { 'content-length': 1e9 });
  expect(await replyTo(call)).toMatchObject(refusal(413, 'image_too_large'));
});

test('a file of undeclared length is refused as soon as it passes the limit', async () => {
  const call = beginUpload(await server.member());
  call.write(padded(6_000_000));
  expect(await replyTo(call)).toMatchObject(refusal(413, 'image_too_large'));
});

test('a refused upload names its cause and stores nothing', async () => {
  const ana = await server.member();
  const before = await storedFiles(server);
  const box = { left: 0, top: 0, width: 1, height: 1 };
  const withField = (name: string, value: string | Blob) => {
    const form = uploadForm(SMALL_PHOTO);
    form.append(name, value);
    return form;
  };

  expect(await ana.post('/images', uploadForm('<svg/>'))).toMatchObject(
    refusal(415, 'image_unsupported'),
  );
  expect(await ana.post('/images', uploadForm(SMALL_PHOTO.subarray(0, -100)))).toMatchObject(
    refusal(415, 'image_damaged'),
  );
  for (const malformed of [
    undefined,
    { file: 'https://example.org/cat.jpg' },
    new FormData(),
    withField('latitude', '52.5'),
    withField('covers', '[{"left":'),
    withField('file', new Blob([SMALL_PHOTO])),
    uploadForm(SMALL_PHOTO, [{ ...box, width: 120 }]),
    uploadForm(SMALL_PHOTO, Array(LIMITS.imageCovers + 1).fill(box)),
  ]) {
    expect(await ana.post('/images', malformed)).toMatchObject(refusal(400, 'invalid_request'));
  }
  expect(await replyTo(beginUpload(ana).end(SMALL_PHOTO))).toMatchObject(
    refusal(400, 'invalid_request'),
  );
  expect(await storedFiles(server)).toEqual(before);
});

test('a newcomer may upload before having a name, and a suspended member may not', async () => {
  const newcomer = await server.member({ username: null });
  const photoUrl = await upload(newcomer);
  expect((await newcomer.get(photoUrl)).status).toBe(200);
  await newcomer.patch('/me', { photoUrl });

  const { authSubject } = newcomer;
  await server.db
    .insertInto('suspensions')
    .values({ authSubject, createdAt: new Date() })
    .execute();
  expect(await newcomer.post('/images', uploadForm(SMALL_PHOTO))).toMatchObject(
    refusal(403, 'suspended'),
  );
  expect((await newcomer.get(photoUrl)).status).toBe(200);
});

test('a member gets 60 tries in five minutes', async () => {
  const ana = await server.member();
  for (let tries = 0; tries < 59; tries++) await ana.post('/images', uploadForm('text'));
  await upload(ana);

  expect(await ana.post('/images', uploadForm(SMALL_PHOTO))).toMatchObject(
    refusal(429, 'rate_limited'),
  );
  server.clock.advance(5 * MINUTE);
  await upload(ana);
});

test('stalled uploads hold up only their sender, and are cut off in the end', async () => {
  const [ana, bo] = [await server.member(), await server.member()];
  const calls = Array.from({ length: 21 }, () => beginUpload(ana));

  expect(await Promise.any(calls.map(replyTo))).toMatchObject(refusal(429, 'rate_limited'));
  await upload(bo);

  server.clock.advance(5 * MINUTE);
  await upload(ana);
});
