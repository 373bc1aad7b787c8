import { DAY, MINUTE } from '@hereabouts/common';
import { describe, expect, test } from 'vitest';
import { hideMessages, restoreMessages, reviseRoom } from '../../src/features/messages/revising';
import { dumpDatabase } from '../support/dump';
import type { Member } from '../support/members';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { connect, freshRoom, postAs } from '../support/sockets';
import { storedFiles, upload } from './support';

const server = await serverForFile();
const neighbour = await server.member();
const UNAVAILABLE = { ok: false, error: { code: 'image_unavailable' } };

const statusFor = async (member: Member, imageUrl: string) => (await member.get(imageUrl)).status;
const postPhoto = async (member: Member) =>
  postAs(member, freshRoom(), '', { imageUrl: await upload(member) });

describe('claiming', () => {
  test('a message takes its measures from the upload, which others can see only then', async () => {
    const ana = await server.member();
    const imageUrl = await upload(ana);
    expect([await statusFor(ana, imageUrl), await statusFor(neighbour, imageUrl)]).toEqual([
      200, 404,
    ]);

    expect(await postAs(ana, freshRoom(), '', { imageUrl, imageAlt: 'A card' })).toMatchObject({
      text: null,
      imageUrl,
      imageWidth: 80,
      imageHeight: 60,
      imageThumbhash: expect.any(String),
      imageAlt: 'A card',
    });
    expect(await statusFor(neighbour, imageUrl)).toBe(200);
  });

  test('nothing but an unused upload of your own will do', async () => {
    const ana = await server.member();
    const device = await connect(ana);
    const wrong = [
      await upload(neighbour),
      (await postPhoto(ana)).imageUrl,
      '/images/0123456789abcdef',
      '/images/../me',
      'https://example.org/tracker.png',
      server.url + (await upload(ana)),
    ];

    for (const url of wrong) {
      expect(await device.send(freshRoom(), { imageUrl: url })).toMatchObject(UNAVAILABLE);
      expect(await ana.patch('/me', { photoUrl: url })).toMatchObject(
        refusal(400, 'image_unavailable'),
      );
    }
  });

  test('of many claims at once, exactly one wins', async () => {
    const ana = await server.member();
    const [imageUrl, room] = [await upload(ana), freshRoom()];
    const devices = await Promise.all([connect(ana), connect(ana), connect(ana)]);

    const won = await Promise.all([
      ...[room, room, freshRoom()].map(
        async (to, n) => (await devices[n].send(to, { imageUrl })).ok,
      ),
      ana.patch('/me', { photoUrl: imageUrl }).then(({ status }) => status === 200),
    ]);

    expect(won.filter(Boolean)).toHaveLength(1);
  });

  test('a replay gets the first message back', async () => {
    const ana = await server.member();
    const { id, geohash, clientId, imageUrl } = await postPhoto(ana);
    expect(await postAs(ana, geohash, '', { clientId, imageUrl })).toMatchObject({ id, imageUrl });
  });

  test('a refusal for another reason does not use the upload up', async () => {
    const ana = await server.member();
    const url = await upload(ana);
    const reply = { imageUrl: url, replyToId: crypto.randomUUID() };

    expect((await (await connect(ana)).send(freshRoom(), reply)).ok).toBe(false);
    const taken = await ana.patch('/me', { photoUrl: url, username: neighbour.username });
    expect(taken.status).toBe(409);

    expect((await ana.patch('/me', { photoUrl: url })).body.photoUrl).toBe(url);
  });
});

describe('serving', () => {
  test('an image needs a session, and is cached only for that session', async () => {
    const { imageUrl } = await postPhoto(await server.member());

    expect(await server.stranger.get(imageUrl)).toMatchObject(refusal(401, 'unauthorized'));
    expect(Object.fromEntries((await neighbour.get(imageUrl)).headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringMatching(/^private, max-age/),
      vary: expect.stringContaining('Authorization'),
      'x-content-type-options': 'nosniff',
    });
    const preview = await neighbour.get(`${imageUrl}?size=preview`);
    expect(preview.headers.get('content-type')).toBe('image/webp');
    for (const name of ['unknown', '..%2F..%2Fsecret', '%00']) {
      expect(await neighbour.get(`/images/${name}`)).toMatchObject(refusal(404, 'not_found'));
    }
  });

  test("a hidden message's photo is only for its author and moderators", async () => {
    const [ana, moderator] = [await server.member(), await server.member({ moderator: true })];
    const { id, geohash, imageUrl } = await postPhoto(ana);
    const statuses = () =>
      Promise.all([neighbour, ana, moderator].map((member) => statusFor(member, imageUrl)));

    await reviseRoom(server.core, geohash, (room) => hideMessages(room, [id]));
    expect(await statuses()).toEqual([404, 200, 200]);
    expect(await statusFor(neighbour, `${imageUrl}?size=preview`)).toBe(404);

    await reviseRoom(server.core, geohash, (room) => restoreMessages(room, [id]));
    expect(await statuses()).toEqual([200, 200, 200]);
  });
});

describe('removing', () => {
  test('deleting a message stops its photo at once, and removes the files', async () => {
    const ana = await server.member();
    const { id, imageUrl } = await postPhoto(ana);

    await ana.delete(`/messages/${id}`);
    expect([await statusFor(ana, imageUrl), await statusFor(neighbour, imageUrl)]).toEqual([
      404, 404,
    ]);

    await server.runJobs();
    expect(await storedFiles(server, imageUrl)).toEqual([]);
    expect(await dumpDatabase(server.db)).not.toContain(imageUrl);
  });

  test('a profile photo lasts until it is replaced or removed', async () => {
    const ana = await server.member();
    const [first, second] = [await upload(ana), await upload(ana)];
    async function filesAfterSetting(photoUrl: string | null) {
      expect((await ana.patch('/me', { photoUrl })).status).toBe(200);
      await server.runJobs();
      return Promise.all(
        [first, second].map(async (url) => (await storedFiles(server, url)).length),
      );
    }

    expect(await filesAfterSetting(first)).toEqual([3, 3]);
    expect(await filesAfterSetting(first)).toEqual([3, 3]);
    expect(await statusFor(neighbour, `${first}?size=avatar`)).toBe(200);
    expect(await filesAfterSetting(second)).toEqual([0, 3]);
    expect(await filesAfterSetting(null)).toEqual([0, 0]);
  });

  test('an upload that nothing claims is swept after a day', async () => {
    const ana = await server.member();
    const [waiting, { imageUrl: posted }] = [await upload(ana), await postPhoto(ana)];

    server.clock.advance(DAY - MINUTE);
    await server.runJobs('sweep-images');
    expect(await statusFor(ana, waiting)).toBe(200);

    server.clock.advance(MINUTE);
    const late = await (await connect(ana)).send(freshRoom(), { imageUrl: waiting });
    expect(late).toMatchObject(UNAVAILABLE);
    await server.runJobs('sweep-images');
    expect(await storedFiles(server, waiting)).toEqual([]);
    expect(await statusFor(neighbour, posted)).toBe(200);
  });

  test('deleting an account leaves only posted photos, which nothing links to it', async () => {
    const ana = await server.member();
    const [profile, waiting, posted] = [await upload(ana), await upload(ana), await postPhoto(ana)];
    await ana.patch('/me', { photoUrl: profile });

    await ana.delete('/me');
    expect(await statusFor(neighbour, profile)).toBe(404);
    await server.runJobs();

    expect(await storedFiles(server, profile)).toEqual([]);
    expect(await storedFiles(server, waiting)).toEqual([]);
    expect(await statusFor(neighbour, posted.imageUrl)).toBe(200);
    expect(await dumpDatabase(server.db)).not.toContain(ana.id);
  });
});
