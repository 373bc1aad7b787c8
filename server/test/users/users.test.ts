import { expect, test } from 'vitest';
import { isReservedName } from '../../src/features/users/reserved-names';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { freshRoom, postAs } from '../support/sockets';

const server = await serverForFile();

test('a profile is tidied and saved, and others see only its five public fields', async () => {
  const [ana, ben] = [await server.member({ username: null }), await server.member()];
  expect(await ben.get(`/users/${ana.id}`)).toMatchObject(refusal(404, 'not_found'));

  const saved = await ana.patch('/me', {
    username: ' River_Fox ',
    bio: ' Cyclist.\r\n<b>Ladder</b> ',
    theme: 'dark',
  });
  expect(saved.body).toMatchObject({ username: 'River_Fox', theme: 'dark', suspended: false });
  expect((await ben.get(`/users/${ana.id}`)).body).toEqual({
    id: ana.id,
    username: 'River_Fox',
    photoUrl: null,
    bio: 'Cyclist.\n<b>Ladder</b>',
    createdAt: saved.body.createdAt,
  });
});

test('of members who want one name in any case, exactly one gets it', async () => {
  const names = ['night_owl', 'Night_Owl', 'NIGHT_OWL'];
  const replies = await Promise.all(
    names.map(async (username) => (await server.member()).patch('/me', { username })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a member may change the case of their own name, or change nothing', async () => {
  const member = await server.member({ username: 'heron' });
  expect((await member.patch('/me', { username: 'Heron' })).body.username).toBe('Heron');
  expect((await member.patch('/me', {})).body.username).toBe('Heron');
});

test.each([
  [{ username: 'admin' }, 409, 'username_taken'],
  [{ username: 'ab' }, 400, 'username_invalid'],
  [{ username: 'river fox' }, 400, 'username_invalid'],
  [{ bio: '🦊'.repeat(161) }, 400, 'bio_too_long'],
  [{ moderator: true }, 400, 'invalid_request'],
  [{ postLifetimeDays: 2 }, 400, 'invalid_request'],
])('%o is refused, and nothing sent with it is saved', async (change, status, code) => {
  const member = await server.member();
  expect(await member.patch('/me', { theme: 'dark', ...change })).toMatchObject(
    refusal(status, code),
  );
  expect((await member.get('/me')).body.theme).toBe('system');
});

test('reserved names are known in disguise, and names that only contain one are free', () => {
  const reserved = [
    'Admin',
    '_admin_2',
    'HereAbouts',
    'hereabouts_team',
    'support_hereabouts',
    'Deleted_User',
  ];
  const free = ['badminton', 'whereabouts', 'modern_art', 'root_beer', '12345'];
  expect([...reserved, ...free].filter(isReservedName)).toEqual(reserved);
});

test('a new name shows on old messages and in the lookup, which skips deleted accounts', async () => {
  const [ana, ben, gone] = [await server.member(), await server.member(), await server.member()];
  const { geohash } = await postAs(ana, freshRoom());
  await ana.patch('/me', { username: 'renamed' });
  await gone.delete('/me');

  const author = { id: ana.id, username: 'renamed', photoUrl: null };
  expect((await ben.get(`/areas/${geohash}/messages`)).body.messages).toMatchObject([{ author }]);
  expect((await ben.get(`/users?ids=${ana.id},${gone.id}`)).body).toEqual({ users: [author] });
  expect(await ben.get(`/users?ids=${Array(101).fill(ana.id)}`)).toMatchObject(
    refusal(400, 'invalid_request'),
  );
});
