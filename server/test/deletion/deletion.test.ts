import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { refusal } from '../support/refusal';
import { settleIn } from '../support/resident';
import { serverForFile } from '../support/server';
import { lastCode, signIn, submit } from '../support/sign-in';
import { freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();
const reader = await server.member();
const historyOf = async (room: string) =>
  (await reader.get(`/areas/${room}/messages`)).body.messages;
const shown = async ({ id, geohash }) =>
  (await historyOf(geohash)).find((message) => message.id === id);
const NOBODY = { author: null, authorId: null, clientId: null };

async function foundInDatabase(traces: string[]) {
  const dump = await dumpDatabase(server.db);
  return traces.filter((trace) => dump.includes(trace));
}

test('a deleted account leaves its words, and nothing that leads back to it', async () => {
  const ana = await settleIn(server, 'ana');
  const neighbour = await joinRoom(reader, ana.post.geohash);
  expect(await foundInDatabase(ana.traces)).toEqual(ana.traces);

  expect((await ana.delete('/me')).status).toBe(204);
  expect(await ana.get('/me')).toMatchObject(refusal(401, 'unauthorized'));
  expect(await reader.get(`/users/${ana.id}`)).toMatchObject(refusal(404, 'not_found'));
  expect(await shown(ana.post)).toMatchObject(NOBODY);
  await expect.poll(() => ana.phone.socket.connected).toBe(false);

  await server.runJobs();
  expect(await foundInDatabase(ana.traces)).toEqual([]);
  expect(await shown(ana.post)).toMatchObject({
    ...NOBODY,
    text: ana.post.text,
    status: 'visible',
  });
  await expect
    .poll(() => neighbour.heard('message:update'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: ana.post.id, ...NOBODY }),
        expect.objectContaining({
          id: ana.likedReply.id,
          likeCount: 0,
          replyTo: expect.objectContaining({ author: null }),
        }),
      ]),
    );

  expect((await ana.moderator.get('/me/export')).body.decisionsByYou).toMatchObject([
    { action: 'restore', messageId: null },
  ]);

  const returned = await signIn(server, ana.email);
  expect(returned.id).not.toBe(ana.id);
  expect((await returned.get('/me/export')).body).toMatchObject({
    account: { username: null },
    messages: [],
  });
});

test('the messages go too, when asked', async () => {
  const ben = await settleIn(server, 'ben');
  await ben.delete('/me?deleteMessages=true');
  await server.runJobs();

  expect(await foundInDatabase([...ben.traces, ben.post.text, ben.post.imageUrl])).toEqual([]);
  expect(await shown(ben.post)).toMatchObject({ status: 'deleted' });
});

test('revision numbers do not tell two deleted members’ messages apart', async () => {
  const [one, other] = [await server.member(), await server.member()];
  const room = freshRoom();
  for (const author of [one, other, other, one, other]) await postAs(author, room);
  for (const member of [one, other]) {
    await member.delete('/me');
    await server.runJobs();
  }

  const offsets = (await historyOf(room)).map(({ revision, seq }) => revision - seq);
  expect(new Set(offsets).size).toBe(1);
});

test('a deletion that stops midway is finished by the run of the next minute', async () => {
  const cem = await settleIn(server, 'cem');
  await cem.delete('/me');

  // The job loses its connection while it waits for the votes, after the posts are done.
  await server.db.transaction().execute(async (holder) => {
    await holder.selectFrom('votes').where('userId', '=', cem.id).forUpdate().execute();
    const running = server.runJobs();
    const cutOff = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await cutOff.execute(server.db)).rows).toHaveLength(1);
    await running;
  });
  expect(await foundInDatabase([cem.id, cem.post.clientId])).toEqual([cem.id]);

  await server.runJobs('finish-deletions');
  expect(await foundInDatabase(cem.traces)).toEqual([]);
  expect(await shown(cem.likedReply)).toMatchObject({ likeCount: 0 });
});

test.each([
  ['dora', {}, 'visible'],
  ['emil', { deleteMessages: 'on' }, 'deleted'],
])('%s deletes the account from the web, with %o', async (name, choice, status) => {
  const member = await settleIn(server, name);
  async function askForCode() {
    const page = await server.stranger.get('/delete-account');
    const codePage = await submit(server, page, { email: member.email, ...choice });
    return () => submit(server, codePage, { code: lastCode(server) });
  }

  const confirm = await askForCode();
  expect(server.mails.at(-1).subject).toContain('to delete your Hereabouts account');
  expect((await member.get('/me')).status).toBe(200);
  expect((await confirm()).body).toContain('Your account is deleted');

  await server.runJobs();
  expect(await foundInDatabase(member.traces)).toEqual([]);
  expect(await shown(member.post)).toMatchObject({ status });

  const confirmAgain = await askForCode();
  expect((await confirmAgain()).body).toContain('Nothing to delete');
});
