import { expect, test } from 'vitest';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { connect, freshRoom, postAs } from '../support/sockets';

const server = await serverForFile();

test('a block hides one way, outlasts a rename, reaches other devices, and can be undone', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const room = freshRoom();
  await postAs(ana, room, 'from Ana');
  await postAs(ben, room, 'from Ben');
  const [anasTablet, bensPhone] = [await connect(await ana.anotherDevice()), await connect(ben)];
  const textsFor = async (member) =>
    (await member.get(`/areas/${room}/messages`)).body.messages.map(({ text }) => text);

  expect((await ana.put(`/blocks/${ben.id}`)).status).toBe(204);
  await expect.poll(() => anasTablet.events).toEqual([{ event: 'blocks:changed', args: [] }]);
  expect((await ana.put(`/blocks/${ben.id}`)).status).toBe(204);
  await ben.patch('/me', { username: 'someone_new' });

  expect((await ana.get('/blocks')).body.blocks).toMatchObject([
    { blockedId: ben.id, user: { username: 'someone_new' } },
  ]);
  expect(await textsFor(ana)).toEqual(['from Ana']);
  expect(await textsFor(ben)).toEqual(['from Ana', 'from Ben']);
  expect((await ben.get('/blocks')).body.blocks).toEqual([]);
  expect(bensPhone.events).toEqual([]);

  expect((await ana.delete(`/blocks/${ben.id}`)).status).toBe(204);
  await expect.poll(() => anasTablet.events).toHaveLength(3);
  expect(await textsFor(ana)).toEqual(['from Ana', 'from Ben']);
});

test('nobody blocks themselves, or someone who does not exist', async () => {
  const ana = await server.member();
  expect(await ana.put(`/blocks/${ana.id.toUpperCase()}`)).toMatchObject(
    refusal(400, 'self_block'),
  );
  expect(await ana.put(`/blocks/${crypto.randomUUID()}`)).toMatchObject(refusal(404, 'not_found'));
});
