import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isOutage } from '../../src/core/errors';
import {
  anonymiseMessages,
  dropVotes,
  hideMessages,
  restoreMessages,
  reviseRoom,
} from '../../src/features/messages/revising';
import { serverForFile } from '../support/server';
import { freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();

/** Ana's message, which Ben has answered and liked. */
async function conversation() {
  const room = freshRoom();
  const [ana, ben] = [await server.member(), await server.member()];
  const { id } = await postAs(ana, room, 'A secret');
  const device = await joinRoom(ben, room);
  await device.post(room, 'Really?', { replyToId: id });
  await device.vote(id, 1);
  await expect.poll(() => device.heard('message:update')).toHaveLength(1);
  device.events.length = 0;

  /** What Ben is given live, by catching up and by history. */
  async function views() {
    await expect.poll(() => device.heard('message:update')).toHaveLength(2);
    const read = async (path) => (await ben.get(`/areas/${room}/${path}`)).body.messages;
    const live = device.heard('message:update');
    device.events.length = 0;
    return [live, await read('changes?since=3'), await read('messages')];
  }
  return { room, ana, ben, id, device, views };
}

test('deleting erases the content, its author and its votes, in the quote too', async () => {
  const { ana, id, views } = await conversation();

  expect((await ana.delete(`/messages/${id}`)).status).toBe(204);

  const seen = await views();
  for (const view of seen) {
    expect(view).toMatchObject([
      { status: 'deleted', likeCount: 0 },
      { replyTo: { status: 'deleted' } },
    ]);
  }
  const row = await server.db.selectFrom('messages').selectAll().where('id', '=', id).execute();
  expect(JSON.stringify([seen, row])).not.toMatch(new RegExp(`secret|${ana.id}`));
  expect(
    await server.db.selectFrom('votes').selectAll().where('messageId', '=', id).execute(),
  ).toEqual([]);
});

test('only the author deletes, and doing it twice changes nothing', async () => {
  const { room, ana, ben, id } = await conversation();

  expect((await ben.delete(`/messages/${id}`)).status).toBe(403);
  expect((await ana.delete(`/messages/${randomUUID()}`)).status).toBe(404);
  await ana.delete(`/messages/${id}`);
  expect((await ana.delete(`/messages/${id}`)).status).toBe(204);
  expect((await ana.get(`/areas/${room}/messages`)).body.revision).toBe(5);
});

test('a hidden message shows nothing, not even to a new reply, until it is restored', async () => {
  const { room, id, views } = await conversation();

  await reviseRoom(server.core, room, (locked) => hideMessages(locked, [id]));
  for (const view of await views()) {
    expect(view).toMatchObject([{ status: 'hidden' }, { replyTo: { status: 'hidden' } }]);
    expect(JSON.stringify(view)).not.toContain('secret');
  }

  await reviseRoom(server.core, room, (locked) => restoreMessages(locked, [id]));
  for (const view of await views()) {
    expect(view).toMatchObject([
      { text: 'A secret', likeCount: 1 },
      { replyTo: { text: 'A secret' } },
    ]);
  }

  await reviseRoom(server.core, room, (locked) => hideMessages(locked, [id]));
  const reply = await postAs(await server.member(), room, 'What was it?', { replyToId: id });
  expect(reply.replyTo).toMatchObject({ status: 'hidden', text: null });
});

test('anonymising keeps the words and drops the author', async () => {
  const { room, id, views } = await conversation();

  await reviseRoom(server.core, room, (locked) => anonymiseMessages(locked, [id]));

  const anonymous = { text: 'A secret', author: null };
  for (const view of await views()) {
    expect(view).toMatchObject([
      { ...anonymous, authorId: null, clientId: null },
      { replyTo: anonymous },
    ]);
  }
});

test('dropping a member’s votes corrects the counts', async () => {
  const { room, ben, id, device } = await conversation();

  await reviseRoom(server.core, room, (locked) => dropVotes(locked, ben.id));

  await expect.poll(() => device.heard('message:update')).toMatchObject([{ id, likeCount: 0 }]);
});

test('a revision touches only the room that it has locked', async () => {
  const { room, ben, id } = await conversation();

  await reviseRoom(server.core, freshRoom(), (locked) => hideMessages(locked, [id]));

  expect((await ben.get(`/areas/${room}/messages`)).body.messages[0].status).toBe('visible');
});

test('a process that falls silent under a room’s lock loses it, and the room goes on', async () => {
  const { room, ben, id, device } = await conversation();
  // PostgreSQL keeps its own time, so the test shortens whatever limit it finds in force.
  const hurry = sql`
    select set_config(name, (setting::int / 1000)::text, true) as patience
    from pg_settings where name = 'idle_in_transaction_session_timeout'`;

  const stalled = reviseRoom(server.core, room, async (locked) => {
    await hideMessages(locked, [id]);
    expect((await hurry.execute(locked.db)).rows).toEqual([{ patience: '10ms' }]);
    await device.post(room, 'Anyone there?');
  });

  await expect(stalled).rejects.toSatisfy(isOutage);
  expect((await ben.get(`/areas/${room}/messages`)).body.messages).toMatchObject([
    { id, status: 'visible' },
    { text: 'Really?' },
    { text: 'Anyone there?' },
  ]);
});
