import { HOUR, MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { signIn } from '../support/sign-in';
import { connect, freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();
const moderator = await server.member({ moderator: true });

const report = (member, { id }, reason = 'spam') =>
  member.post(`/messages/${id}/reports`, { reason });
const decide = ({ id }, action: string) =>
  moderator.post(`/moderation/messages/${id}/decisions`, { action });
const casesIn = async (room: string) =>
  (await moderator.get('/moderation/reports')).body.cases.filter(
    ({ message }) => message.geohash === room,
  );
const statusOf = async ({ id, geohash }) =>
  (await moderator.get(`/areas/${geohash}/messages`)).body.messages.find((shown) => shown.id === id)
    .status;

async function reportedBy(message, ...reasons: string[]) {
  const reporters = await Promise.all(reasons.map(() => server.member()));
  await Promise.all(reporters.map((member, index) => report(member, message, reasons[index])));
  return reporters;
}

test('a member reports a message once, never their own, and twenty in an hour', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const message = await postAs(ana, freshRoom());
  expect(await report(ana, message)).toMatchObject(refusal(403, 'own_message'));
  expect(await report(ana, { id: crypto.randomUUID() })).toMatchObject(refusal(404, 'not_found'));

  expect((await report(ben, message)).status).toBe(204);
  for (let again = 1; again < 20; again++) {
    expect(await report(ben, message)).toMatchObject(refusal(409, 'already_reported'));
  }
  expect(await statusOf(message)).toBe('visible');

  const another = await postAs(ana, freshRoom());
  expect(await report(ben, another)).toMatchObject(refusal(429, 'rate_limited'));
  server.clock.advance(HOUR);
  expect((await report(ben, another)).status).toBe(204);
});

test('the third report hides a message, and its words then reach only the review', async () => {
  const [author, reader] = [await server.member(), await server.member()];
  const room = freshRoom();
  const earlier = await postAs(author, room, 'Reported once');
  const message = await postAs(author, room, 'Cheap watches');
  await postAs(reader, room, 'Really?', { replyToId: message.id });
  const phone = await joinRoom(reader, room);

  await reportedBy(earlier, 'other');
  server.clock.advance(MINUTE);
  const reporters = await reportedBy(message, 'spam', 'spam', 'abuse');

  await expect
    .poll(() => phone.heard('message:update'))
    .toMatchObject([{ status: 'hidden' }, { replyTo: { status: 'hidden' } }]);
  const paths = [
    `/areas/${room}/messages`,
    `/areas/${room}/changes?since=0`,
    '/me/messages',
    '/me/export',
  ];
  for (const path of paths) {
    const shown = (await reader.get(path)).bytes.toString();
    expect(shown).toContain('Really?');
    expect(shown).not.toContain('watches');
  }
  expect(JSON.stringify(phone.events)).not.toContain('watches');

  const cases = await casesIn(room);
  expect(cases).toMatchObject([
    {
      message: { text: 'Cheap watches', status: 'hidden' },
      reasons: { spam: 2, abuse: 1, other: 0 },
    },
    {
      message: { text: 'Reported once', status: 'visible' },
      reasons: { spam: 0, abuse: 0, other: 1 },
    },
  ]);
  const disclosed = JSON.stringify([cases, (await author.get('/me/export')).body]);
  for (const { id } of reporters) expect(disclosed).not.toContain(id);
});

test('a restored message takes three new reporters to hide again', async () => {
  const message = await postAs(await server.member(), freshRoom());
  const [first] = await reportedBy(message, 'spam', 'spam', 'spam');

  expect((await decide(message, 'restore')).status).toBe(204);
  expect(await casesIn(message.geohash)).toEqual([]);
  expect(await decide(message, 'remove')).toMatchObject(refusal(404, 'not_found'));

  expect(await report(first, message)).toMatchObject(refusal(409, 'already_reported'));
  await reportedBy(message, 'abuse', 'abuse');
  expect(await statusOf(message)).toBe('visible');
  await reportedBy(message, 'abuse');
  expect(await statusOf(message)).toBe('hidden');
});

test('one person cannot hide a message by starting afresh twice', async () => {
  const message = await postAs(await server.member(), freshRoom());
  for (let accounts = 0; accounts < 3; accounts++) {
    const member = await signIn(server, 'afresh@example.org');
    await member.patch('/me', { username: 'afresh' });
    expect((await report(member, message)).status).toBe(204);
    await member.delete('/me');
    await server.runJobs();
  }
  expect(await statusOf(message)).toBe('visible');
});

test('a case closes when a moderator removes the message, or its author deletes it', async () => {
  const author = await server.member();
  const room = freshRoom();
  const [removed, withdrawn] = [await postAs(author, room), await postAs(author, room)];
  await reportedBy(removed, 'abuse');
  await reportedBy(withdrawn, 'abuse');

  await decide(removed, 'remove');
  await author.delete(`/messages/${withdrawn.id}`);
  expect(await statusOf(removed)).toBe('deleted');
  expect(await casesIn(room)).toEqual([]);
  expect(await report(moderator, removed)).toMatchObject(refusal(404, 'not_found'));
  expect((await author.get('/me')).body.suspended).toBe(false);
});

test('once a message is deleted, no decision says where its author was', async () => {
  const author = await server.member();
  const room = freshRoom();
  const [withdrawn, removed] = [await postAs(author, room), await postAs(author, room)];
  const decisions = async () => (await author.get('/me/export')).body.decisionsAboutYou;
  await reportedBy(withdrawn, 'spam');
  await decide(withdrawn, 'restore');
  expect(await decisions()).toMatchObject([{ action: 'restore', messageId: withdrawn.id }]);

  await author.delete(`/messages/${withdrawn.id}`);
  await reportedBy(removed, 'spam');
  await decide(removed, 'remove');
  expect(await decisions()).toMatchObject([{ messageId: null }, { messageId: null }]);
});

test('a suspension is told, closes sockets, outlives the account, and can be lifted', async () => {
  const troll = await signIn(server, 'troll@example.org');
  await troll.patch('/me', { username: 'troll' });
  const phone = await connect(troll);
  const message = await phone.post(freshRoom());
  await reportedBy(message, 'abuse');

  await decide(message, 'suspend');
  await expect.poll(() => phone.socket.connected).toBe(false);
  expect(await statusOf(message)).toBe('deleted');
  expect(await troll.patch('/me', { bio: 'Still here' })).toMatchObject(refusal(403, 'suspended'));
  expect((await troll.patch('/me', { language: 'fr' })).body).toMatchObject({
    language: 'fr',
    suspended: true,
  });
  expect((await troll.get('/me/export')).body.decisionsAboutYou).toMatchObject([
    { action: 'suspend', messageId: null },
  ]);
  const suspensions = async () => (await moderator.get('/moderation/suspensions')).body.suspensions;
  expect(await suspensions()).toMatchObject([{ user: { username: 'troll' } }]);

  await troll.delete('/me');
  await server.runJobs();
  const returned = await signIn(server, 'troll@example.org');
  expect((await returned.get('/me')).body).toMatchObject({ username: null, suspended: true });
  const [suspension] = await suspensions();
  expect(suspension.user).toBeNull();

  expect((await moderator.delete(`/moderation/suspensions/${suspension.id}`)).status).toBe(204);
  expect((await returned.get('/me')).body.suspended).toBe(false);
  expect((await moderator.get('/me/export')).body.decisionsByYou).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ action: 'suspend', messageId: null }),
      expect.objectContaining({ action: 'lift' }),
    ]),
  );
});

test('a moderator cannot suspend themselves', async () => {
  const message = await postAs(moderator, freshRoom());
  await reportedBy(message, 'other');
  expect(await decide(message, 'suspend')).toMatchObject(refusal(403, 'own_message'));
  expect(await casesIn(message.geohash)).toHaveLength(1);
});
